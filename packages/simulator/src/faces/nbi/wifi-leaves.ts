// The Wi-Fi settings that both data models let the ACS write.
import { securityChoiceSchema, type Security, type WifiBand, type WifiSettings } from '@modem/core';
import type { ParameterValue } from '@modem/drivers/tr069';
import type { Home } from '../../home/home';
import type { NetworkView, RadioView } from '../../home/views';
import { writable, type Leaf, type Parameters } from './parameters';

/** A leaf whose accepted values become one of a network's settings. */
function wifiLeaf(
  band: WifiBand,
  value: ParameterValue,
  toSettings: (written: ParameterValue) => WifiSettings | false,
): Leaf {
  return writable(value, (written, { wifi }) => {
    const settings = typeof written === typeof value && toSettings(written);
    if (settings) wifi.set(band, { ...wifi.get(band), ...settings });
    return !!settings;
  });
}

export function networkLeaves(
  { band, ssid, enabled, hidden, security }: NetworkView,
  modes: Partial<Record<Security, string>>,
): Record<'ssid' | 'enabled' | 'advertised' | 'passphrase' | 'security', Leaf> {
  return {
    ssid: wifiLeaf(band, ssid, (name) => {
      const bytes = Buffer.byteLength(`${name}`);
      return bytes >= 1 && bytes <= 32 && { ssid: `${name}` };
    }),
    enabled: wifiLeaf(band, enabled, (on) => ({ enabled: on === true })),
    advertised: wifiLeaf(band, !hidden, (shown) => ({ hidden: !shown })),
    passphrase: wifiLeaf(
      band,
      '',
      (key) => /^[ -~]{8,63}$/.test(`${key}`) && { password: `${key}` },
    ),
    security: wifiLeaf(band, modes[security] ?? '', (mode) => {
      const choice = securityChoiceSchema.options.find((name) => modes[name] === mode);
      return !!choice && { security: choice };
    }),
  };
}

export function radioLeaves(home: Home, radio: RadioView): Parameters & { Enable: Leaf } {
  const { band, channel, possibleChannels } = radio;
  return {
    Enable: writable(radio.enabled, (on, { steps }) => {
      steps.push(() => home.setRadioEnabled(band, on === true));
      return typeof on === 'boolean';
    }),
    PossibleChannels: possibleChannels.join(','),
    Channel: wifiLeaf(band, channel, (wanted) => {
      return possibleChannels.includes(Number(wanted)) && { channel: Number(wanted) };
    }),
    AutoChannelEnable: writable(radio.autoChannel, (auto, { wifi }) => {
      wifi.set(band, { channel: auto ? 'auto' : channel, ...wifi.get(band) });
      return typeof auto === 'boolean';
    }),
  };
}
