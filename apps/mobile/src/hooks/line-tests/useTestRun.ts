import { TestError } from '@modem/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportUnexpected } from '@/services/backend/errors';
import type { TestControl } from './phone-tests';
import { useErrorText } from '../useErrorText';
import { useAwakeScreen } from './useAwakeScreen';

export interface TestRun<Progress> {
  running: boolean;
  progress: Progress | null;
  /** In words. A cancelled test has none. */
  error: string | null;
  cancel(): void;
}

interface TestRunner<Progress> extends TestRun<Progress> {
  /** Null: it failed or was cancelled. Leaving the screen cancels it, unless it `outlives` that. */
  run<Result>(
    first: Progress,
    test: (control: TestControl<Progress>) => Promise<Result>,
    options?: { outlives: boolean },
  ): Promise<Result | null>;
}

export function useTestRun<Progress>(): TestRunner<Progress> {
  const { t } = useTranslation('line-tests');
  const errorText = useErrorText();
  const [{ progress, error }, setState] = useState<{ progress?: Progress; error?: unknown }>({});
  const current = useRef<{ controller: AbortController; outlives: boolean }>(null);

  useEffect(
    () => () => {
      if (!current.current?.outlives) current.current?.controller.abort();
    },
    [],
  );

  useAwakeScreen(progress !== undefined);

  const words = error instanceof TestError ? t(`failure.${error.failure}`) : errorText(error);
  return {
    running: progress !== undefined,
    progress: progress ?? null,
    error: error ? words : null,
    cancel() {
      current.current?.controller.abort();
      current.current = null;
      setState({});
    },
    async run(first, test, { outlives } = { outlives: false }) {
      if (current.current) return null;
      const controller = new AbortController();
      const { signal } = controller;
      const show: typeof setState = (state) => void (signal.aborted || setState(state));
      current.current = { controller, outlives };
      show({ progress: first });
      try {
        const result = await test({ signal, onProgress: (next) => show({ progress: next }) });
        show({});
        return signal.aborted ? null : result;
      } catch (failure) {
        if (!(failure instanceof TestError)) reportUnexpected(failure, 'line test');
        show({ error: failure });
        return null;
      } finally {
        if (!signal.aborted) current.current = null;
      }
    },
  };
}
