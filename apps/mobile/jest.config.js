/** Packages that ship syntax or modules that Jest cannot load as they are. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@scure',
  'micro-rsa-dsa-dh',
  'p-limit',
  'yocto-queue',
];

/** The tests of code that differs between the two systems. */
const BY_SYSTEM = '{floor-plan/room-test,more/content,more/scan,shell/network,shell/push}';

const project = (platform, tests) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: [`<rootDir>/test/${tests}.test.js`],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      ...preset.transform,
      // Named, so that it also applies to the workspace's packages.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          ...preset.transform['\\.[jt]sx?$'][1],
          configFile: `${__dirname}/babel.config.js`,
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
};

module.exports = {
  projects: [project('ios', '**/*'), project('android', BY_SYSTEM)],
  testTimeout: 240_000,
  // The query cache's timers outlive the tests.
  forceExit: true,
};
