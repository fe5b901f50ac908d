import { supportRoutes, type AssistantAnswer } from '@modem/core';
import { useState } from 'react';
import { useLineMutation } from '../useLineQuery';

/** With neither an answer nor an error, it is being answered. */
export interface ChatTurn {
  question: string;
  answer?: AssistantAnswer;
  error?: unknown;
}

export interface Chat {
  turns: ChatTurn[];
  waiting: boolean;
  /** Give a turn's `place` to ask it again. */
  ask(question: string, place?: number): void;
}

/** The chat lasts as long as its screen, and is stored nowhere. */
export function useAssistant(): Chat {
  const [turns, setTurns] = useState<ChatTurn[]>([]);
  const { mutateAsync, isPending } = useLineMutation(supportRoutes.ask);
  return {
    turns,
    waiting: isPending,
    ask(question, place = turns.length) {
      const show = (rest: Partial<ChatTurn>): void =>
        setTurns((all) => [...all.slice(0, place), { question, ...rest }, ...all.slice(place + 1)]);
      show({});
      mutateAsync({ body: { question } }).then(
        (answer) => show({ answer }),
        (error: unknown) => show({ error }),
      );
    },
  };
}
