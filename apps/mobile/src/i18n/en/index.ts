import common from './common.json';
import shell from './shell.json';
import line from './line.json';
import tests from './tests.json';
import wifi from './wifi.json';
import operations from './operations.json';
import devices from './devices.json';
import home from './home.json';
import support from './support.json';
import more from './more.json';

export default { common, shell, line, tests, wifi, operations, devices, home, support, more };
