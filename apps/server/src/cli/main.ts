#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../../package.json';
import { projectPath } from '../platform/paths';

const wholeNumber =
  (max: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
  };

const portOption = (): Option =>
  new Option('--port <port>', 'the port; 0 takes a free one')
    .env('PORT')
    .default(3000)
    .argParser(wholeNumber(65_535));

const webOption = (): Option =>
  new Option('--web <folder>', 'the web build to serve').default(
    projectPath('apps/mobile/dist'),
    'the one included',
  );

// Each command loads its code only when it runs.
const program = new Command('modemctl').description('The Modem Manager backend').version(version);

program
  .command('demo')
  .description('run the API and the web app on loopback, with simulated customers and modems')
  .addOption(portOption())
  .addOption(webOption())
  .option('--modem <file>', "put a parameter dump behind the home account's line")
  .option('--no-history', 'start without the 30 days of history')
  .option('--lan-latency <ms>', "delay the simulated modems' answers", wholeNumber(60_000))
  .action(async (flags) => (await import('../demo/frame/command')).runDemo(flags));

program
  .command('inspect')
  .description('read one modem and print what the app would show')
  .argument('<target>', 'tr064://HOST:PORT, hilink://HOST:PORT, genieacs://HOST:PORT/ID or a dump')
  .option('--json', 'print the snapshot as JSON')
  .action(async (target, flags) => (await import('./inspect')).inspect(target, flags));

program
  .command('acs')
  .description('set up GenieACS')
  .command('install-preset')
  .description('have modems refresh what collection needs at their periodic contact')
  .addOption(
    new Option('--url <url>', "GenieACS's northbound interface")
      .env('ACS_URL')
      .makeOptionMandatory(),
  )
  .action(async (flags) => (await import('./acs')).installPreset(flags));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`modemctl: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
