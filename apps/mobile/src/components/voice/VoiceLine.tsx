import type { VoiceAccount } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { usePast } from '@/hooks/modem/usePast';
import { shareText } from '@/services/platform/share';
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
  const { t } = useTranslation(['voice', 'common']);
  const time = usePast();
  const state = account.state ?? 'unknown';
  const shared = PARAMETERS.filter((name) => account[name])
    .map((name) => `${t(name)}: ${account[name]}`)
    .join('\n');
  const help = {
    label: t('help'),
    onPress: () => openInTab('/support/diagnose'),
  };
  return (
    <>
      <Banner
        tone={TONES[state]}
        title={time ? undefined : t(`state.${state}.title`)}
        message={time ? t(`state.${state}.past`, { time }) : t(`state.${state}.detail`)}
        action={state === 'unregistered' ? help : undefined}
      />
      <Group title={t('parameters')} footer={t('footer')}>
        {PARAMETERS.map((name) => (
          <Row key={name} title={t(name)} value={account[name] ?? t('common:notReported')} />
        ))}
        <Row title={t('password')} value={t('hidden')} />
      </Group>
      <Button
        icon="share"
        label={t('common:share')}
        disabled={!shared}
        onPress={() => void shareText(shared, t('parameters'))}
      />
    </>
  );
}
