import {
  betterChannel,
  orNull,
  type ChannelResult,
  type Neighbour,
  type Network,
  type RadioBand,
  type WifiChange,
} from '@modem/core';
import type { ModemDriver } from '@modem/drivers';

async function scan(driver: ModemDriver): Promise<Neighbour[] | null> {
  const able = (await driver.capabilities()).includes('neighbour-scan');
  return able && driver.scanNeighbours ? orNull(driver.scanNeighbours()) : null;
}

/** Chooses channels from a scan of the neighbours, or else hands the choice to the modem. */
export async function planChannels(
  driver: ModemDriver,
  networks: readonly Network[],
  bands: readonly RadioBand[] | undefined,
): Promise<{ plan: WifiChange[]; channels: ChannelResult[] }> {
  const neighbours = await scan(driver);
  const plan: WifiChange[] = [];
  const channels: ChannelResult[] = [];
  for (const network of networks) {
    const { band, channel: before } = network;
    if (band === 'guest' || !network.main || network.enabled === false) continue;
    if (bands && !bands.includes(band)) continue;
    const channel = neighbours
      ? betterChannel(band, network, neighbours)
      : network.autoChannel
        ? null
        : 'auto';
    if (channel) plan.push({ band, channel });
    channels.push({ band, before, after: before, method: neighbours ? 'scan' : 'auto' });
  }
  return { plan, channels };
}
