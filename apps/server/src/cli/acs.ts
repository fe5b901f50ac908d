import { systemClock } from '@modem/core';
import { createHttpTransport } from '@modem/drivers';
import { createAcsClient, PRESET_NAME, TAG } from '@modem/drivers/tr069';

export async function installPreset({ url }: { url: string }): Promise<void> {
  if (!URL.canParse(url) || !/^https?:\/\//i.test(url)) {
    throw new Error("give GenieACS's northbound address, such as http://127.0.0.1:7557");
  }
  await createAcsClient({ url, http: createHttpTransport(), clock: systemClock }).installPreset();
  console.log(
    `Installed the presets "${PRESET_NAME}" and "${PRESET_NAME}-interval". They apply to modems ` +
      `with the tag "${TAG}", which the running server gives to each line's modem. Those report ` +
      'every 5 minutes, and the ACS reads their line, Wi-Fi and devices.',
  );
}
