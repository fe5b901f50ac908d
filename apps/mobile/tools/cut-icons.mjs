// Cuts the icon font and its table of names down to the icons that the source names.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const source = new URL('../src/', import.meta.url);
const folder = new URL('../assets/dist/icons/', import.meta.url);

const code = readdirSync(source, { recursive: true })
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => readFileSync(new URL(name, source), 'utf8'))
  .join('\n');
const quoted = new Set(code.match(/(?<=['"])[\w-]+(?=['"])/g));
const used = Object.entries(require(`${VENDOR}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
  quoted.has(name),
);

const font = readFileSync(require.resolve(`${VENDOR}/Fonts/MaterialIcons.ttf`));
const glyphs = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
mkdirSync(folder, { recursive: true });
writeFileSync(new URL('MaterialIcons.ttf', folder), await subsetFont(font, glyphs));
writeFileSync(new URL('MaterialIcons.json', folder), JSON.stringify(Object.fromEntries(used)));
