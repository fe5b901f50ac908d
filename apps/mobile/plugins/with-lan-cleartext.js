// Modems speak plain HTTP at addresses known only at run time, and Android cannot name a range of
// them. So cleartext is allowed in general, and forbidden for the backend.
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const NAME = 'network_security_config';

const policy = (tlsOnlyHost) => ({
  'network-security-config': {
    'base-config': { $: { cleartextTrafficPermitted: true } },
    ...(tlsOnlyHost && {
      'domain-config': {
        $: { cleartextTrafficPermitted: false },
        domain: { $: { includeSubdomains: true }, _: tlsOnlyHost },
      },
    }),
  },
});

module.exports = function withLanCleartext(config, { tlsOnlyHost }) {
  const withPolicyFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${NAME}.xml`);
      await XML.writeXMLAsync({ path, xml: policy(tlsOnlyHost) });
      return mod;
    },
  ]);
  return withAndroidManifest(withPolicyFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
    return mod;
  });
};
