const { hasFirebase } = require('./plugins/firebase-files');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    // On Android it needs a Google key, so the app draws the tiles itself there.
    'react-native-maps': { platforms: { android: null } },
    ...(!hasFirebase && {
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    }),
  },
};
