import type { LineRange } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineHistory } from '@/hooks/line/useLineHistory';
import { useLineReport } from '@/hooks/line/useLineReport';
import { Group } from '../Group';
import { Row } from '../Row';

export function ShareReport({ range }: { range: LineRange }): ReactElement {
  const { t } = useTranslation('line');
  const { data: history } = useLineHistory(range);
  const share = useLineReport();
  return (
    <Group>
      <Row
        icon="ios-share"
        title={t('report.share')}
        subtitle={t('report.note')}
        onPress={() => share(history, range)}
      />
    </Group>
  );
}
