import { useStore } from 'zustand';
import type { ServerStatus } from '@/services/line/server-operations';
import { useOpenLine } from '../session/useLine';

/** The line's timers and firmware offer, once known. */
export const useOperationStatus = (): ServerStatus | null =>
  useStore(useOpenLine().operations.status);
