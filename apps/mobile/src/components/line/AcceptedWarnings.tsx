import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { useAcceptWarning } from '@/hooks/line/useAcceptWarning';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { Group } from '../Group';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function AcceptedWarnings(): ReactNode {
  const { t } = useTranslation('line');
  const words = useVerdictWords(useGivenNames());
  const { accepted } = useSnapshot().facts;
  const { warnAgain } = useAcceptWarning();
  if (!accepted?.length) return null;
  return (
    <Group title={t('accepted.title')}>
      {accepted.map((warning) => {
        const { code, subject } = warning;
        const { title } = words.finding({ code, subject: subject && { ...subject, others: 0 } });
        return (
          <Row
            key={code + subject?.id}
            icon="notifications-off"
            tone="neutral"
            title={t('accepted.quoted', { title })}
            subtitle={t('accepted.warnAgain')}
            trailing={<Icon name="undo" tone="accent" />}
            disabled={warnAgain.isPending}
            onPress={() => warnAgain.mutate(warning)}
          />
        );
      })}
    </Group>
  );
}
