import { randomBytes } from 'node:crypto';
import { operatorRoutes, type AccountKind, type LanDriverKind } from '@modem/core';
import { callOperatorApi, type DataFlags } from './operator-api';

/** Passwords come from the environment, since arguments show in process lists and histories. */
function choosePassword(): { password: string; note: string } {
  const given = process.env.ACCOUNT_PASSWORD;
  const password = given ?? randomBytes(12).toString('base64url');
  return { password, note: given ? '' : ` The password is ${password}` };
}

export async function addAccount(
  username: string,
  flags: DataFlags & { kind: AccountKind; name?: string; contact?: string },
): Promise<void> {
  const { password, note } = choosePassword();
  const { kind, name: displayName = username, contact: contactNumber } = flags;
  const body = { username, kind, displayName, contactNumber, password };
  await callOperatorApi(flags, operatorRoutes.addAccount, { body });
  console.log(`Added ${username}.${note}`);
}

export async function resetPassword(username: string, flags: DataFlags): Promise<void> {
  const { password, note } = choosePassword();
  await callOperatorApi(flags, operatorRoutes.setPassword, {
    params: { username },
    body: { password },
  });
  console.log(`Reset the password of ${username}, and signed their phones out.${note}`);
}

export async function deleteAccount(
  username: string,
  flags: DataFlags & { yes?: boolean },
): Promise<void> {
  if (!flags.yes)
    throw new Error(`this deletes ${username} and all their data for good: add --yes`);
  await callOperatorApi(flags, operatorRoutes.deleteAccount, { params: { username } });
  console.log(`Deleted ${username}, their lines and all their data.`);
}

interface ModemFlags extends DataFlags {
  acsId?: string;
  serial?: string;
  lanUrl?: string;
  lanDriver?: LanDriverKind;
  none?: boolean;
}

export async function replaceModem(number: string, flags: ModemFlags): Promise<void> {
  const { acsId, serial: modemSerial, lanUrl, lanDriver, none } = flags;
  if (!acsId && !lanUrl && !none) throw new Error('give --acs-id, --lan-url or --none');
  const login = none
    ? {}
    : { lanUsername: process.env.MODEM_USER, lanPassword: process.env.MODEM_PASSWORD };
  await callOperatorApi(flags, operatorRoutes.replaceModem, {
    params: { number },
    body: { acsId, modemSerial, lanUrl, lanDriver, ...login },
  });
  console.log(`${none ? 'Removed' : 'Replaced'} the modem of line ${number}.`);
}
