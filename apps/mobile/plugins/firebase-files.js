const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const present = Object.values(FIREBASE_FILES).filter((file) =>
  existsSync(join(__dirname, '..', file)),
);
if (present.length === 1) {
  throw new Error(`Crashlytics needs both of its files in apps/mobile, and has only ${present[0]}`);
}

module.exports = { FIREBASE_FILES, hasFirebase: present.length > 0 };
