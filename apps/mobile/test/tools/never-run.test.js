import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import neverRun from '../../tools/never-run';

function sourcesOf(library) {
  const folder = join(dirname(require.resolve(`${library}/package.json`)), 'src');
  return readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => join(folder, name));
}

const found = (files, pattern) =>
  files.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, text]) => text),
  );

test('the keyboard library takes nothing from the parts of reanimated that are left out', () => {
  const leftOut = sourcesOf('react-native-reanimated').filter(neverRun);
  const missing = found(leftOut, /export (?:class|const|function) (\w+)/g);
  const users = sourcesOf('react-native-keyboard-controller').filter((file) => !neverRun(file));
  const imports = found(users, /import ([^;]+) from "react-native-reanimated"/g);
  const needed = imports.join().match(/\w+/g);

  expect(missing).toContain('FadeIn');
  expect(needed).toContain('useSharedValue');
  expect(needed.filter((name) => missing.includes(name))).toEqual([]);
});
