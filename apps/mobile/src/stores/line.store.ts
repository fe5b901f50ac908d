import type { Line } from '@modem/core';
import { create } from 'zustand';

export const useLineStore = create<{ line: Line | null }>(() => ({ line: null }));

export const currentLine = (): Line | null => useLineStore.getState().line;
