import common from './common.json';
import shell from './shell.json';
import line from './line.json';
import lineTests from './line-tests.json';
import timeline from './timeline.json';
import wifi from './wifi.json';
import operations from './operations.json';
import devices from './devices.json';
import people from './people.json';
import floorPlan from './floor-plan.json';
import repeaters from './repeaters.json';
import managedWifi from './managed-wifi.json';
import modemSettings from './modem-settings.json';
import usb from './usb.json';
import voice from './voice.json';
import checkup from './checkup.json';
import support from './support.json';
import more from './more.json';

export default {
  common,
  shell,
  line,
  'line-tests': lineTests,
  timeline,
  wifi,
  operations,
  devices,
  people,
  'floor-plan': floorPlan,
  repeaters,
  'managed-wifi': managedWifi,
  'modem-settings': modemSettings,
  usb,
  voice,
  checkup,
  support,
  more,
};
