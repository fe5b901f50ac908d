import type { Operation } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps, type Step } from '@/components/Steps';
import { subjectOf } from '@/utils/operation-words';

const POSITION = {
  preparing: 0,
  queued: 1,
  sending: 1,
  waiting: 2,
  settling: 2,
  away: 3,
  undoing: 3,
} as const;

/** The stages of a running operation. */
export function OperationSteps({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation('operations');
  const { request, stage, route } = operation;
  const subject = subjectOf(request);
  const labels = [t('steps.check'), t(`steps.${subject}.send`), t(`steps.${subject}.wait`)];
  if (subject === 'firmware') labels.push(t('steps.firmware.away'));
  if (stage === 'undoing') labels.push(t('steps.radio.undo'));

  const active = Math.min(POSITION[stage], labels.length - 1);
  const detail = stage === 'away' ? t(`steps.away.${route}`) : undefined;
  const steps = labels.map((label, index): Step => {
    if (index === active) return { label, detail, state: 'active' };
    return { label, state: index < active ? 'done' : 'pending' };
  });
  return <Steps steps={steps} />;
}
