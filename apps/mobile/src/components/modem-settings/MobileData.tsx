import type { ModemSettings } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingChange } from '@/hooks/modem-settings/useModemSettings';
import { confirm } from '@/stores/confirm.store';
import { Group } from '../Group';
import { SwitchRow } from '../SwitchRow';
import { ChangeState } from './ChangeState';

export function MobileData({ settings }: { settings: ModemSettings }): ReactElement | null {
  const { t } = useTranslation('modem-settings');
  const task = useSettingChange('mobile-data');
  if (settings.mobileData === null) return null;

  async function change(enabled: boolean): Promise<void> {
    const question = {
      title: t('data.question'),
      message: t('data.effect'),
      confirmLabel: t('data.off'),
      destructive: true,
    };
    if (!enabled && !(await confirm(question))) return;
    await task.start({ kind: 'settings', edits: [{ type: 'mobile-data', enabled }] });
  }

  return (
    <>
      <Group>
        <SwitchRow
          icon="swap-vert"
          title={t('data.title')}
          value={settings.mobileData}
          disabled={task.running || task.starting || !settings.features.includes('mobile-data')}
          onChange={(enabled) => void change(enabled)}
        />
      </Group>
      <ChangeState task={task} />
    </>
  );
}
