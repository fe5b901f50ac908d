import type { LineRange } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineHistory } from '@/hooks/line/useLineHistory';
import { useLineReport } from '@/hooks/line/useLineReport';
import { usePdfReport } from '@/hooks/timeline/usePdfReport';
import { Group } from '../Group';
import { Row } from '../Row';

interface ShareReportProps {
  range: LineRange;
  pdfRange?: LineRange;
}

export function ShareReport({ range, pdfRange = range }: ShareReportProps): ReactElement {
  const { t } = useTranslation(['line', 'timeline']);
  const pdf = usePdfReport();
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
      <Row
        icon="picture-as-pdf"
        title={t(pdf.isPending ? 'timeline:pdf.making' : 'timeline:pdf.title')}
        subtitle={t('timeline:pdf.about', { range: t(`history.ranges.${pdfRange}`) })}
        disabled={pdf.isPending}
        onPress={() => pdf.mutate(pdfRange)}
      />
    </Group>
  );
}
