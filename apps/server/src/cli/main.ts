#!/usr/bin/env node
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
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

/** A command that works on the database. */
const dataCommand = (parent: Command, name: string, description: string): Command =>
  parent
    .command(name)
    .description(description)
    .addOption(
      new Option('--data <folder>', "the embedded database's folder, unless DATABASE_URL is set")
        .env('DATA_DIR')
        .default('modem-data'),
    );

// A blank variable is an unset one. A blank HOST would otherwise listen on every address.
for (const [name, value] of Object.entries(process.env)) if (!value) delete process.env[name];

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

dataCommand(program, 'serve', 'run the API and the web app')
  .addOption(new Option('--host <address>', 'where to listen').env('HOST').default('127.0.0.1'))
  .addOption(new Option('--tls-cert <file>', 'serve HTTPS with this PEM chain').env('TLS_CERT'))
  .addOption(new Option('--tls-key <file>', "the certificate's private key").env('TLS_KEY'))
  .option('--insecure', 'allow plain HTTP beyond loopback, with passwords in clear')
  .addOption(portOption())
  .addOption(webOption())
  .action(async (flags) => (await import('./serve')).serve(flags));

dataCommand(program, 'import', 'load lines with their accounts, or shops, from a CSV file')
  .addArgument(new Argument('<what>').choices(['lines', 'shops']))
  .argument('<file>')
  .option('--dry-run', 'check the file and say what would change')
  .option('--allow-new-owners', 'let a line go to another username, which deletes its data')
  .option('--allow-removals', 'remove the shops that the file lacks')
  .action(async (what, file, flags) => (await import('./import')).importFile(what, file, flags));

program
  .command('example')
  .description('print a CSV file to start from')
  .addArgument(new Argument('<what>').choices(['lines', 'one-home', 'shops']))
  .action(async (what) => (await import('./first-steps')).printExample(what));

dataCommand(program, 'token', "print the token for the operator's API").action(async (flags) =>
  (await import('./first-steps')).printToken(flags),
);

const account = program.command('account').description("manage customers' accounts");

dataCommand(account, 'add', 'add an account, with the password in ACCOUNT_PASSWORD or a random one')
  .argument('<username>')
  .option('--kind <kind>', 'residential, business or company', 'residential')
  .option('--name <name>', 'the name that the app shows')
  .option('--contact <number>', 'the number for text messages')
  .action(async (username, flags) => (await import('./customers')).addAccount(username, flags));

dataCommand(account, 'reset-password', 'set the password in ACCOUNT_PASSWORD, or a random one')
  .argument('<username>')
  .action(async (username, flags) => (await import('./customers')).resetPassword(username, flags));

dataCommand(account, 'delete', 'delete a customer with their lines and all their data')
  .argument('<username>')
  .option('--yes', 'confirm')
  .action(async (username, flags) => (await import('./customers')).deleteAccount(username, flags));

const modem = program.command('modem').description("manage lines' modems");

dataCommand(
  modem,
  'replace',
  "replace a line's modem; its login is in MODEM_USER and MODEM_PASSWORD",
)
  .argument('<line-number>')
  .option('--acs-id <id>', "the modem's id in GenieACS")
  .option('--serial <serial>', 'its serial number')
  .option('--lan-url <url>', 'its address in the home')
  .option('--lan-driver <driver>', 'tr064 or hilink')
  .addOption(
    new Option('--none', 'leave the line with no modem').conflicts([
      'acsId',
      'serial',
      'lanUrl',
      'lanDriver',
    ]),
  )
  .action(async (number, flags) => (await import('./customers')).replaceModem(number, flags));

dataCommand(program, 'backup', 'write the database and its keys to a new folder')
  .argument('<folder>')
  .action(async (folder, flags) => (await import('./backup')).backUp(folder, flags));

dataCommand(program, 'restore', 'load a backup into a new data folder or an empty database')
  .argument('<folder>')
  .action(async (folder, flags) => (await import('./backup')).restore(folder, flags));

program
  .command('inspect')
  .description('read one modem and print what the app would show')
  .argument(
    '<target>',
    'tr064://HOST:PORT, hilink://HOST:PORT, genieacs://HOST:PORT/ID, a dump or a report',
  )
  .option('--json', 'print the snapshot as JSON')
  .option('--record <file>', "save the modem's replies as a report, with no secret or identifier")
  .action(async (target, flags) => (await import('./inspect')).inspect(target, flags));

program
  .command('acs')
  .description('set up GenieACS')
  .command('install-preset')
  .description('have our lines’ modems refresh what collection needs each time that they report')
  .addOption(
    new Option('--url <url>', "GenieACS's northbound interface")
      .env('ACS_URL')
      .makeOptionMandatory(),
  )
  .action(async (flags) => (await import('./acs')).installPreset(flags));

try {
  await program.parseAsync();
} catch (error) {
  const { withoutQuery } = await import('../platform/database/errors');
  console.error(`modemctl: ${(withoutQuery(error) as Error).message}`);
  process.exit(1);
}
