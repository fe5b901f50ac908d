import { modemReportRoutes, orNull, settingRoutes } from '@modem/core';
import { toDeviceReport } from '@modem/drivers/tr069';
import type { Feature } from '../../platform';
import { remoteDriver } from '../lines/records';

export const modemSettingsFeature: Feature = (api, services) => {
  api.handle(settingRoutes.settings, async ({ line }) => ({
    settings: await orNull(remoteDriver(services, line).readSettings()),
  }));

  api.handle(modemReportRoutes.report, async ({ line }) => {
    // Refuses a line that has no ACS.
    remoteDriver(services, line);
    return toDeviceReport(await services.acs!.readTree(line.acsId!));
  });
};
