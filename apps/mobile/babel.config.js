module.exports = (api) => {
  // Exports move while developing, and Metro would not notice.
  const release = api.caller((caller) => caller?.isDev === false);
  return { presets: ['babel-preset-expo'], plugins: release ? ['./tools/direct-imports'] : [] };
};
