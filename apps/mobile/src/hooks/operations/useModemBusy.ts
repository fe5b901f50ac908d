import { modemBusyState } from '@modem/core';
import { useOperations } from './useOperations';

export function useModemBusy(): 'restarting' | 'updating' | null {
  return modemBusyState(useOperations());
}
