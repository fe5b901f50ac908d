import { currentLine } from '@/stores/line.store';
import { usePreferences } from '@/stores/preferences.store';
import { reportError } from './crash.service';
import type { Notice } from './notice';
import { knownLines } from './session.service';
import { showNotice } from './system-notices.service';

export { allowNotifications } from './system-notices.service';

/** Shows a local notification about a line, unless the customer has switched them off. */
export async function notify(notice: Notice, lineId = currentLine()?.id): Promise<void> {
  if (!usePreferences.getState().notifications) return;
  const lines = knownLines();
  const line = lines.length > 1 && lines.find(({ id }) => id === lineId);
  const body = line ? `${line.addressLabel} · ${line.technology}: ${notice.body}` : notice.body;
  await showNotice({ ...notice, body }, lineId).catch((error: unknown) =>
    reportError(error, 'notify'),
  );
}
