import { currentLine } from '@/stores/line.store';
import { usePreferences } from '@/stores/preferences.store';
import { reportError } from './crash.service';
import type { Notice } from './notice';
import { showNotice } from './system-notices.service';

export { allowNotifications } from './system-notices.service';

/** Shows a local notification about a line, unless the customer has switched them off. */
export async function notify(notice: Notice, lineId = currentLine()?.id): Promise<void> {
  if (!usePreferences.getState().notifications) return;
  await showNotice(notice, lineId).catch((error: unknown) => reportError(error, 'notify'));
}
