const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// The map's tiles are bundled, so they must exist before Metro looks for them.
execFileSync(process.execPath, [require.resolve('./tools/draw-tiles.mjs')], { stdio: 'inherit' });

module.exports = getDefaultConfig(__dirname);
