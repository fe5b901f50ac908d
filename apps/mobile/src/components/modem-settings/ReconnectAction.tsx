import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModemSettings, useSettingChange } from '@/hooks/modem-settings/useModemSettings';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { confirm } from '@/stores/confirm.store';
import { Button } from '../Button';
import { Text } from '../Text';
import { ChangeState } from './ChangeState';

const REQUEST = { kind: 'reconnect' } as const;

/** Redials without a restart. It shows nothing on a modem that cannot. */
export function ReconnectAction(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const offered = useModemSettings().settings?.features.includes('reconnect');
  const task = useSettingChange('reconnect');
  const { allowed } = useOperationAbility(REQUEST);

  async function reconnect(): Promise<void> {
    const question = {
      title: t('reconnect.question'),
      message: t('reconnect.effect'),
      confirmLabel: t('reconnect.label'),
    };
    if (await confirm(question)) await task.start(REQUEST);
  }

  return (
    <>
      <ChangeState task={task} />
      {offered && !task.operation && (
        <>
          <Button
            variant="secondary"
            icon="sync"
            label={t('reconnect.label')}
            disabled={!allowed || task.starting}
            onPress={() => void reconnect()}
          />
          <Text variant="caption" muted>
            {t('reconnect.hint')}
          </Text>
        </>
      )}
    </>
  );
}
