import { accountRoutes } from './account';
import type { Route } from './api';
import { checkupRoutes } from './checkup';
import { contentRoutes } from './content';
import { demoRoutes } from './demo';
import { deviceRoutes } from './devices';
import { floorPlanRoutes } from './floor-plan';
import { historyRoutes } from './history';
import { lineRoutes } from './line';
import { lineTestRoutes, testScheduleRoutes } from './line-tests';
import { managedWifiRoutes } from './managed-wifi';
import { modemReportRoutes } from './modem-report';
import { operationRoutes } from './operations';
import { helpDeskRoutes, operatorRoutes } from './operator';
import { peopleRoutes } from './people';
import { pushRoutes } from './push';
import { settingRoutes } from './settings';
import { supportRoutes } from './support';
import { timelineRoutes } from './timeline';
import { wifiRoutes } from './wifi';

/** Every route of the API, by feature. */
export const contract: Record<string, Record<string, Route>> = {
  account: accountRoutes,
  line: lineRoutes,
  history: historyRoutes,
  timeline: timelineRoutes,
  lineTests: { ...lineTestRoutes, ...testScheduleRoutes },
  wifi: wifiRoutes,
  settings: { ...settingRoutes, ...modemReportRoutes },
  operations: operationRoutes,
  devices: deviceRoutes,
  people: peopleRoutes,
  floorPlan: floorPlanRoutes,
  managedWifi: managedWifiRoutes,
  checkup: checkupRoutes,
  support: supportRoutes,
  content: contentRoutes,
  push: pushRoutes,
  operator: operatorRoutes,
  helpDesk: helpDeskRoutes,
  demo: demoRoutes,
};
