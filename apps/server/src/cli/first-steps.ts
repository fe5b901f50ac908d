import { readFile } from 'node:fs/promises';
import { projectPath } from '../platform/paths';
import { operatorToken, type DataFlags } from './operator-api';

export async function printExample(name: string): Promise<void> {
  process.stdout.write(await readFile(projectPath(`docs/examples/${name}.csv`)));
}

export async function printToken(flags: DataFlags): Promise<void> {
  const token = await operatorToken(flags);
  if (!token) throw new Error(`OPERATOR_TOKEN is not set, and ${flags.data} holds no keys yet`);
  console.log(token);
}
