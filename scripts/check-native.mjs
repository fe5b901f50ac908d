// Checks a release of the phone app as far as that goes with no SDK: it compiles both bundles with
// Hermes and generates both native projects, in a temporary folder.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makesBytecode, releaseTool as tool } from './lib/native-export.mjs';
import { buildPhones, PHONES, readPhoneBuild } from './lib/phone-builds.mjs';
import { root } from './lib/run.mjs';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];
const IOS_PURPOSES = ['Camera', 'LocalNetwork', 'LocationWhenInUse'];
const DEMO_TEXTS = ['Demo controls', 'The password is demo'];

const source = join(root, 'apps/mobile');
const scratch = mkdtempSync(join(tmpdir(), 'modem-native-'));
const app = join(scratch, 'apps/mobile');

const read = (...path) => readFileSync(join(...path), 'utf8');

const HERMES = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

function checkBundles() {
  buildPhones();
  for (const { os, file, code } of PHONES.map(readPhoneBuild)) {
    assert(code.includes('/auth/login'), `The ${os} bundle cannot be searched for text`);
    for (const text of DEMO_TEXTS) assert(!code.includes(text), `The ${os} bundle holds "${text}"`);
    if (makesBytecode) tool(scratch, HERMES, '-w -emit-binary -out bundle.hbc', file);
    console.log(`${os}: no demo code${makesBytecode ? ', and Hermes compiles it' : ''}`);
  }
}

function copyApp() {
  mkdirSync(app, { recursive: true });
  for (const name of readdirSync(source)) {
    if (name === 'node_modules') symlinkSync(join(source, name), join(app, name), 'junction');
    else if (!['.expo', 'dist', 'android', 'ios'].includes(name))
      cpSync(join(source, name), join(app, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'), 'junction');
}

/** The source folders of the native libraries that an Android build would link. */
function androidLibraries() {
  const linking = (command) =>
    JSON.parse(tool(source, 'expo-modules-autolinking', `${command} -p android --json`));
  return [
    ...linking('resolve').modules.flatMap(({ projects = [] }) =>
      projects.map((each) => each.sourceDir),
    ),
    ...Object.values(linking('react-native-config').dependencies).map(
      (each) => each.platforms.android.sourceDir,
    ),
  ];
}

function checkAndroid(backendHost) {
  const libraries = androidLibraries();
  const manifests = [join(app, 'android/app'), ...libraries]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => read(file));
  const tags = manifests.flatMap((text) => text.match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)[1];
  const asked = new Set(tags.map(nameIn));
  for (const tag of tags) if (tag.includes('tools:node="remove"')) asked.delete(nameIn(tag));
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
  const versions = read(root, 'node_modules/react-native/gradle/libs.versions.toml');
  assert.equal(
    asked.has('ACCESS_LOCAL_NETWORK'),
    Number(/^targetSdk = "(\d+)"/m.exec(versions)[1]) >= 37,
    'ACCESS_LOCAL_NETWORK must be declared and requested from target SDK 37, and never before',
  );

  assert.match(manifests[0], /networkSecurityConfig="@xml\/network_security_config"/);
  assert.match(
    manifests[0],
    /RNBackgroundActionsTask" android:foregroundServiceType="connectedDevice"/,
  );
  const policy = read(app, 'android/app/src/main/res/xml/network_security_config.xml');
  assert.match(policy, /<base-config cleartextTrafficPermitted="true"/);
  assert.equal(
    /<domain-config cleartextTrafficPermitted="false">\s*<domain[^>]*>(.*?)</.exec(policy)?.[1],
    backendHost,
  );
  assert.equal(
    libraries.some((folder) => folder.includes('@react-native-firebase')),
    existsSync(join(source, 'google-services.json')),
    'Firebase is linked when, and only when, its files are present',
  );
}

function checkIos(backendHost) {
  const file = readdirSync(join(app, 'ios'), { recursive: true }).find((name) =>
    /[\\/]Info\.plist$/.test(name),
  );
  const plist = read(app, 'ios', file);
  assert.deepEqual(plist.match(/(?<=<key>NS)\w+(?=UsageDescription<)/g).sort(), IOS_PURPOSES);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<true/);
  assert.doesNotMatch(plist, /NSAllowsLocalNetworking/, 'It would cancel NSAllowsArbitraryLoads');
  const [, host, rules] = /NSExceptionDomains<\/key>\s*<dict>\s*<key>(.*?)<(.*?)<\/dict>/s.exec(
    plist,
  );
  assert.equal(host, backendHost);
  assert.match(rules, /NSExceptionAllowsInsecureHTTPLoads<\/key>\s*<false/);
}

try {
  copyApp();
  const operator = JSON.parse(read(app, 'operator.json'));
  tool(app, 'expo', 'prebuild --no-install');
  const { hostname } = new URL(operator.apiUrl);
  checkAndroid(hostname);
  checkIos(hostname);
  writeFileSync(
    join(app, 'operator.json'),
    JSON.stringify({ ...operator, apiUrl: 'http://127.0.0.1' }),
  );
  assert.throws(() => tool(app, 'expo', 'config'), /needs an https apiUrl/);
  console.log(
    'The native projects ask only for the expected permissions, and need an https backend',
  );
  checkBundles();
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
