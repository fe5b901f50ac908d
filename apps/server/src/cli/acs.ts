import { systemClock } from '@modem/core';
import { createHttpTransport } from '@modem/drivers';
import { createAcsClient, PRESET_NAME } from '@modem/drivers/tr069';

export async function installPreset({ url }: { url: string }): Promise<void> {
  if (!URL.canParse(url) || !/^https?:\/\//i.test(url)) {
    throw new Error("give GenieACS's northbound address, such as http://127.0.0.1:7557");
  }
  await createAcsClient({ url, http: createHttpTransport(), clock: systemClock }).installPreset();
  console.log(
    `Installed the preset and provision "${PRESET_NAME}". From its next contact, each modem ` +
      'reports every 5 minutes, and the ACS reads its line, Wi-Fi and devices.',
  );
}
