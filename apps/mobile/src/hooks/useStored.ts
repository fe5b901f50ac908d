import { useQuery } from '@tanstack/react-query';
import { inBackground } from '@/services/backend/errors';
import { queryClient } from '@/services/backend/query';
import { accountStorage } from '@/services/platform/storage';

/** A value in the account's sealed storage. Null if there is none, and undefined while it loads. */
export function useStored<Value>(name: string): Value | null | undefined {
  const { data, isPending } = useQuery({
    queryKey: [name],
    queryFn: () => accountStorage.get<Value>(name),
    staleTime: Infinity,
  });
  return isPending ? undefined : (data ?? null);
}

/** Shows the value at once wherever it is used, and stores it. Null removes it. */
export function store(name: string, value: object | null): void {
  queryClient.setQueryData([name], value);
  inBackground(value ? accountStorage.set(name, value) : accountStorage.remove(name), 'store');
}
