import { OPERATION_CONFLICTS, type Operation } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { refusalReason } from '@/services/backend/failures';
import {
  describeChanges,
  describeOutcome,
  describeRequest,
  type Outcome,
} from '@/utils/operation-words';
import { useErrorText } from '../useErrorText';

const REASONS = [...OPERATION_CONFLICTS, 'no-firmware'] as const;

export interface OperationWords {
  /** What was asked: "Wi-Fi change". */
  title(operation: Operation): string;
  /** One line for each band or value that it concerns. */
  details(operation: Operation): string[];
  /** How it stands, and what to do next. */
  outcome(operation: Operation): Outcome;
  /** Why an operation could not be started. */
  refusal(error: unknown): string;
}

export function useOperationWords(): OperationWords {
  const { t } = useTranslation('operations');
  const errorText = useErrorText();
  return {
    title: describeRequest,
    details: describeChanges,
    outcome: describeOutcome,
    refusal(error) {
      const reason = refusalReason(error, REASONS);
      return reason ? t(`refusal.${reason}`) : errorText(error);
    },
  };
}
