import { create } from 'zustand';
import { i18n } from '@/i18n';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function answerQuestion(confirmed: boolean): void {
  const { question } = useQuestion.getState();
  useQuestion.setState({ question: null });
  question?.resolve(confirmed);
}

/** Asks in a themed dialog. A new question declines the open one, so a double tap acts once. */
export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });
}
