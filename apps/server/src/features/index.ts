import type { Feature } from '../platform';
import { accountsFeature } from './accounts';
import { checkupFeature } from './checkup';
import { contentFeature } from './content';
import { devicesFeature } from './devices';
import { firmwareFeature } from './firmware';
import { floorPlanFeature } from './floor-plan';
import { historyFeature } from './history';
import { lineReportFeature } from './line-report';
import { lineStateFeature } from './line-state';
import { lineTestsFeature } from './line-tests';
import { linesFeature } from './lines';
import { managedWifiFeature } from './managed-wifi';
import { modemSettingsFeature } from './modem-settings';
import { operationsFeature } from './operations';
import { operatorFeature } from './operator';
import { peopleFeature } from './people';
import { pushFeature } from './push';
import { readingsFeature } from './readings';
import { supportFeature } from './support';
import { timelineFeature } from './timeline';
import { webhookFeature } from './webhook';
import { wifiFeature } from './wifi';

export const features: Feature[] = [
  accountsFeature,
  linesFeature,
  pushFeature,
  webhookFeature,
  lineStateFeature,
  historyFeature,
  readingsFeature,
  timelineFeature,
  lineTestsFeature,
  lineReportFeature,
  operationsFeature,
  modemSettingsFeature,
  wifiFeature,
  firmwareFeature,
  devicesFeature,
  peopleFeature,
  floorPlanFeature,
  managedWifiFeature,
  checkupFeature,
  supportFeature,
  contentFeature,
  operatorFeature,
];
