import { useCallback, useState } from 'react';

export interface Selection {
  /** The main addresses of the selected devices. Null while nothing is being selected. */
  macs: string[] | null;
  set(macs: string[] | null): void;
  toggle(mac: string): void;
}

export function useSelection(): Selection {
  const [macs, set] = useState<string[] | null>(null);
  const toggle = useCallback(
    (mac: string) =>
      set((old) => (old?.includes(mac) ? old.filter((one) => one !== mac) : [...(old ?? []), mac])),
    [],
  );
  return { macs, set, toggle };
}
