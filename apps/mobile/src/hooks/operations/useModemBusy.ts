import { modemBusyState } from '@modem/core';
import { useOperationsStore } from '@/stores/operations.store';

export function useModemBusy(): 'restarting' | 'updating' | null {
  return useOperationsStore(({ operations }) => modemBusyState(operations));
}
