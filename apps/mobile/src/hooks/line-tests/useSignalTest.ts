import {
  advanceSignalSurvey,
  judgeSignal,
  NEW_SIGNAL_SURVEY,
  presentSignal,
  type SignalLevel,
  type SignalSetup,
  type SignalSurvey,
  type SignalSurveyEvent,
} from '@modem/core';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/services/platform/crash';
import { saveTestResult } from './test-results';
import { toast } from '@/stores/toast.store';
import { useLine } from '../session/useLine';
import { useLeaveGuard } from '../useLeaveGuard';
import { useVisible } from '../useVisible';
import { useAwakeScreen } from './useAwakeScreen';
import { useLiveSignal, type SignalFeed } from './useLiveSignal';

export interface SignalTest {
  survey: SignalSurvey;
  feed: SignalFeed;
  /** The latest reading. Null unless it is live. */
  level: SignalLevel | null;
  send(event: SignalSurveyEvent): void;
  canSave: boolean;
  save(setup: SignalSetup): Promise<void>;
}

export function useSignalTest(): SignalTest {
  const { t } = useTranslation('line-tests');
  const { id } = useLine();
  const [survey, send] = useReducer(advanceSignalSurvey, NEW_SIGNAL_SURVEY);
  const feed = useLiveSignal((line) => send({ type: 'reading', atMs: Date.now(), line }));
  const [saved, setSaved] = useState(survey);
  const { spots } = survey;
  useLeaveGuard(spots.length > 0 && spots !== saved.spots);
  useAwakeScreen(useVisible());

  const levels = feed === 'none' ? [] : survey.levels;
  const outcome = presentSignal(levels);
  return {
    survey,
    feed,
    level: levels.at(-1) ?? null,
    send,
    canSave: !!outcome && !survey.measuring && survey !== saved,
    async save(setup) {
      if (!outcome) return;
      setSaved(survey);
      try {
        await saveTestResult(id, judgeSignal(setup, outcome, spots), { ranOn: 'modem' });
        toast(t('signal.saved'), 'good');
      } catch (error) {
        setSaved(saved);
        reportError(error, 'save a signal test');
        toast(t('signal.notSaved'), 'bad');
      }
    },
  };
}
