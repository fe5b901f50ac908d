import {
  advanceSignalSurvey,
  judgeSignal,
  NEW_SIGNAL_SURVEY,
  STEADY_READINGS,
  steadySignal,
  type SignalLevel,
  type SignalSetup,
  type SignalSurvey,
  type SignalSurveyEvent,
} from '@modem/core';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/services/crash.service';
import { saveTestResult } from '@/services/test-results.service';
import { toast } from '@/stores/toast.store';
import { useLine } from '../session/useLine';
import { useLeaveGuard } from '../useLeaveGuard';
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
  const { t } = useTranslation('tests');
  const { id } = useLine();
  const [survey, send] = useReducer(advanceSignalSurvey, NEW_SIGNAL_SURVEY);
  const feed = useLiveSignal((line) => send({ type: 'reading', atMs: Date.now(), line }));
  const [savedSpots, setSavedSpots] = useState(survey.spots);
  const [saving, setSaving] = useState(false);
  const { spots } = survey;
  useLeaveGuard(spots.length > 0 && spots !== savedSpots);

  const levels = feed === 'none' ? [] : survey.levels;
  const outcome = steadySignal(levels.slice(-STEADY_READINGS)) ?? steadySignal(spots.slice(0, 1));
  return {
    survey,
    feed,
    level: levels.at(-1) ?? null,
    send,
    canSave: outcome !== null && !survey.measuring && !saving,
    async save(setup) {
      if (!outcome) return;
      setSaving(true);
      try {
        await saveTestResult(id, judgeSignal(setup, outcome, spots), { ranOn: 'modem' });
        setSavedSpots(spots);
        toast(t('signal.saved'), 'good');
      } catch (error) {
        reportError(error, 'save a signal test');
        toast(t('signal.notSaved'), 'bad');
      }
      setSaving(false);
    },
  };
}
