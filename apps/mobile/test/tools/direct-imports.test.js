import { transformSync } from '@babel/core';
import * as core from '@modem/core';
import directImports from '../../tools/direct-imports';
import { definingFile, exportsOf, libraryFile } from '../../tools/index-exports';

const options = { filename: __filename, configFile: false, plugins: [directImports] };
const rewrite = (code) => transformSync(code, options).code;

test("each of core's names is found in the file that defines it", () => {
  const origins = exportsOf(libraryFile('@modem/core', __filename));
  const direct = Object.keys(core).map((key) => {
    const { file, name } = origins.get(key);
    return [key, require(file)[name] === core[key]];
  });
  expect(direct.length).toBeGreaterThan(100);
  expect(direct.filter(([, same]) => !same)).toEqual([]);
});

test.each([
  ['@modem/core#MINUTE', /core.src.time\.ts$/],
  ['zod#string', /zod.v4.classic.schemas\.js$/],
  ['zod#lt', /zod.v4.core.api\.js$/],
  ['zod#iso', /zod.v4.classic.iso\.js$/],
  ['react-native-web/dist/index#View', /exports.View.index\.js$/],
])('%s is taken from past its index', (request, file) => {
  expect(definingFile(request, __filename)).toMatch(file);
});

test.each([
  ["import { MINUTE as m } from '@modem/core'; m;", 'require("@modem/core#MINUTE").MINUTE;'],
  ["import { z } from 'zod'; z.lt;", 'require("zod#lt")._lt;'],
  ["import * as z from 'zod'; z.iso.date;", 'require("zod#iso").date;'],
  ["const web = require('react-native-web/dist/index'); web.PlatformColor;", 'void 0;'],
  ["export { string } from 'zod';", 'export { string } from "zod#string";'],
  // A browser's own functions refuse any `this` but the window.
  ["import { route } from '@modem/core'; route();", '(0, require("@modem/core#route").route)();'],
])('rewrites %s', (code, rewritten) => {
  expect(rewrite(code)).toBe(rewritten);
});

test.each([
  "import { z } from 'zod';\nuse(z);",
  "import { z } from 'zod';\nz[name];",
  "import { MINUTE } from '@modem/core';\nexport { MINUTE };",
  "import { useState } from 'react';\nuseState();",
  "import 'zod';",
])('leaves %j as it is', (code) => {
  expect(rewrite(code)).toBe(code);
});

test('a cached import of a name that is gone fails the build', () => {
  expect(() => definingFile('@modem/core#gone', __filename)).toThrow(/does not export gone/);
});
