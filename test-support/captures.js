import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Real modems' replies belong to third parties, so they live outside the repository.
const folder = process.env.MODEM_CAPTURES;

/** For `describe.skipIf(noCaptures)`. */
export const noCaptures = !folder;
export const capturePath = (name) => join(folder, name);
export const capture = (name) => readFileSync(capturePath(name), 'utf8');
export const captureNames = (subfolder) => (folder ? readdirSync(capturePath(subfolder)) : []);
