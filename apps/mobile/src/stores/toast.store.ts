import { create } from 'zustand';
import type { Tone } from '@/theme';

export interface Toast {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

export const useToasts = create<{ queue: Toast[] }>(() => ({ queue: [] }));

/** Queues a short message. One that is already waiting is not repeated. */
export function toast(message: string, tone: Tone = 'good', action?: Toast['action']): void {
  useToasts.setState(({ queue }) => ({
    queue: queue.some((each) => each.message === message)
      ? queue
      : [...queue, { message, tone, action }],
  }));
}

export function dismissToast(shown: Toast): void {
  useToasts.setState(({ queue }) => ({ queue: queue.filter((each) => each !== shown) }));
}

export const clearToasts = (): void => useToasts.setState({ queue: [] });
