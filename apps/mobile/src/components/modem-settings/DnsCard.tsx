import { chosenDns, dnsServersSchema, type ModemSettings } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingChange } from '@/hooks/modem-settings/useModemSettings';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { ChangeState } from './ChangeState';
import { DnsSheet } from './DnsSheet';

export function DnsCard({ settings }: { settings: ModemSettings }): ReactElement | null {
  const { t } = useTranslation('modem-settings');
  const task = useSettingChange('dns');
  const [editing, setEditing] = useState(false);
  const chosen = chosenDns(settings);
  if (!chosen) return null;

  const { request, state, result } = task.operation ?? {};
  const [edit] =
    request?.kind === 'settings' && state === 'done' && !result?.unchanged ? request.edits : [];
  const undo = edit?.type === 'dns' && edit.was;
  const change = (servers: string[]) => {
    const was = dnsServersSchema.safeParse(chosen).data;
    return task.start({ kind: 'settings', edits: [{ type: 'dns', servers, was }] });
  };
  const busy = task.running || task.starting;

  return (
    <Card title={t('dns.title')} icon="dns">
      <Text>
        {chosen.length > 0 ? t('dns.chosen', { servers: chosen.join(', ') }) : t('dns.automatic')}
      </Text>
      {!editing && <ChangeState task={task} />}
      {settings.features.includes('dns') && !busy && (
        <ButtonRow>
          {undo && (
            <Button
              variant="secondary"
              icon="undo"
              label={t('dns.undo')}
              onPress={() => void change(undo)}
            />
          )}
          <Button variant="secondary" label={t('dns.change')} onPress={() => setEditing(true)} />
        </ButtonRow>
      )}
      {editing && (
        <DnsSheet
          chosen={chosen}
          error={task.error}
          onSave={change}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
