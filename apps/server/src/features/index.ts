import type { Feature } from '../platform';
import { accountsFeature } from './accounts';
import { contentFeature } from './content';
import { devicesFeature } from './devices';
import { firmwareFeature } from './firmware';
import { historyFeature } from './history';
import { homeFeature } from './home';
import { lineTestsFeature } from './line-tests';
import { linesFeature } from './lines';
import { operationsFeature } from './operations';
import { operatorFeature } from './operator';
import { pushFeature } from './push';
import { supportFeature } from './support';
import { wifiFeature } from './wifi';

export const features: Feature[] = [
  accountsFeature,
  linesFeature,
  pushFeature,
  historyFeature,
  lineTestsFeature,
  operationsFeature,
  wifiFeature,
  firmwareFeature,
  devicesFeature,
  homeFeature,
  supportFeature,
  contentFeature,
  operatorFeature,
];
