import type { RadioEdit } from '@modem/core';
import { useEffect, useRef } from 'react';
import { useSpeedTest, type SpeedTest } from '../line-tests/useSpeedTest';
import { useOperation, type OperationControl } from '../operations/useOperation';

export interface RadioChange {
  task: OperationControl;
  speed: SpeedTest;
  busy: boolean;
  /** `measures`: between two speed tests. Leaving the screen during the first changes nothing. */
  start(edit: RadioEdit, measures: boolean): Promise<void>;
}

export function useRadioChange(): RadioChange {
  const task = useOperation(({ request }) => request.kind === 'radio');
  const speed = useSpeedTest();
  const owed = useRef<string>(undefined);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  useEffect(() => {
    const { id, state } = task.operation ?? {};
    if (state !== 'done' || id !== owed.current || !speed.places.includes('phone')) return;
    owed.current = undefined;
    void speed.start('phone');
  });

  return {
    task,
    speed,
    busy: task.running || task.starting || speed.running,
    async start(edit, measures) {
      task.dismiss();
      if (measures) await speed.start('phone');
      const started = isOpen.current ? await task.start({ kind: 'radio', edit }) : null;
      owed.current = measures ? started?.id : undefined;
    },
  };
}
