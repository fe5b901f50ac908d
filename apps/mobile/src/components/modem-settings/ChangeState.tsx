import type { ReactElement } from 'react';
import type { OperationControl } from '@/hooks/operations/useOperation';
import { Banner } from '../Banner';
import { OperationProgress } from '../operations/OperationProgress';

/** How a change stands, or why it could not start. */
export function ChangeState({ task }: { task: OperationControl }): ReactElement | null {
  if (task.error) return <Banner tone="bad" message={task.error} />;
  if (!task.operation) return null;
  return (
    <OperationProgress operation={task.operation} onRetry={task.retry} onDismiss={task.dismiss} />
  );
}
