import { usePreferences } from '@/stores/preferences.store';
import { chosenLine } from '@/stores/session.store';
import { reportError } from '../platform/crash';
import type { Notice } from '../platform/notice';
import { showNotice } from '../platform/system-notices';
import { knownLines } from './query';

export { allowNotifications } from '../platform/system-notices';

/** Shows a local notification about a line, unless the customer has switched them off. */
export async function notify(notice: Notice, lineId = chosenLine()?.id): Promise<void> {
  if (!usePreferences.getState().notifications) return;
  const lines = knownLines();
  const line = lines.length > 1 && lines.find(({ id }) => id === lineId);
  const body = line ? `${line.addressLabel} · ${line.technology}: ${notice.body}` : notice.body;
  await showNotice({ ...notice, body }, lineId).catch((error: unknown) =>
    reportError(error, 'notify'),
  );
}
