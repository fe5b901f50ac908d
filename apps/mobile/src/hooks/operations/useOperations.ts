import type { Operation } from '@modem/core';
import { useStore } from 'zustand';
import { useOpenLine } from '../session/useLine';

/** What is known of the line's operations, whoever carries them out. Newest first. */
export const useOperations = (): Operation[] =>
  useStore(useOpenLine().operations.store, ({ operations }) => operations);
