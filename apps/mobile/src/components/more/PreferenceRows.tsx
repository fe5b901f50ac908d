import { LANGUAGE_NAMES, LANGUAGES } from '@modem/core';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { allowNotifications } from '@/services/backend/notifications';
import { prefer, usePreferences } from '@/stores/preferences.store';
import { toast } from '@/stores/toast.store';
import { PickerRow } from '../PickerRow';
import { SwitchRow } from '../SwitchRow';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const preferences = usePreferences();

  async function setNotifications(notifications: boolean): Promise<void> {
    prefer({ notifications });
    if (notifications && !(await allowNotifications())) {
      toast(t('settings.notificationsBlocked'), 'warn', {
        label: t('common:openSettings'),
        onPress: openSettings,
      });
    }
  }

  return (
    <>
      <PickerRow
        icon="translate"
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preferences.language}
        onChange={(language) => prefer({ language })}
      />
      <PickerRow
        icon="contrast"
        title={t('settings.theme')}
        options={[
          { value: 'system', label: t('settings.system') },
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={preferences.theme}
        onChange={(theme) => prefer({ theme })}
      />
      <SwitchRow
        icon="notifications"
        title={t('settings.notifications')}
        subtitle={t('settings.notificationsAbout')}
        value={preferences.notifications}
        onChange={setNotifications}
      />
    </>
  );
}
