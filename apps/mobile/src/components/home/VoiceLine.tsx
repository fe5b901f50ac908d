import type { VoiceAccount } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { shareText } from '@/services/share.service';
import { openInTab } from '@/utils/open-in-tab';

const TONES = {
  registered: 'good',
  registering: 'warn',
  unregistered: 'bad',
  disabled: 'neutral',
  unknown: 'neutral',
} as const;
const PARAMETERS = ['number', 'userName', 'registrar'] as const;

export function VoiceLine({ account }: { account: VoiceAccount }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const state = account.state ?? 'unknown';
  const shared = PARAMETERS.filter((name) => account[name])
    .map((name) => `${t(`voice.${name}`)}: ${account[name]}`)
    .join('\n');
  const help = {
    label: t('voice.help'),
    onPress: () => openInTab('/support/diagnose'),
  };
  return (
    <>
      <Banner
        tone={TONES[state]}
        title={t(`voice.state.${state}.title`)}
        message={t(`voice.state.${state}.detail`)}
        action={state === 'unregistered' ? help : undefined}
      />
      <Group title={t('voice.parameters')} footer={t('voice.footer')}>
        {PARAMETERS.map((name) => (
          <Row
            key={name}
            title={t(`voice.${name}`)}
            value={account[name] ?? t('common:notReported')}
          />
        ))}
        <Row title={t('voice.password')} value={t('voice.hidden')} />
      </Group>
      <Button
        icon="share"
        label={t('common:share')}
        disabled={!shared}
        onPress={() => void shareText(shared, t('voice.parameters'))}
      />
    </>
  );
}
