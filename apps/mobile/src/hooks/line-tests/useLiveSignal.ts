import type { LineReading } from '@modem/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SignalFeed } from '@/services/line/live-signal';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

export type { SignalFeed };

/** Calls `onReading` with each new reading of the line, or with null when the modem is silent. */
export function useLiveSignal(onReading: (line: LineReading | null) => void): SignalFeed {
  const line = useOpenLine();
  const visible = useVisible();
  const [feed, onFeed] = useState<SignalFeed>('polling');
  const receive = useEffectEvent(onReading);
  useEffect(() => {
    if (visible) return line.watchSignal({ onReading: (reading) => receive(reading), onFeed });
  }, [line, visible]);
  return feed;
}
