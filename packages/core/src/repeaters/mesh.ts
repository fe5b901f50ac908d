import { isDeviceOnline, type Reading, type Repeater } from '../modem';

export interface MeshBranch {
  /** Null for the modem, which is the root. */
  repeater: Repeater | null;
  /** Null where the modem lists no devices. */
  deviceCount: number | null;
  children: MeshBranch[];
}

/** Holds each repeater once. One whose parent is missing, or in a loop, hangs off the modem. */
export function meshTree({
  repeaters,
  devices,
}: Pick<Reading, 'repeaters' | 'devices'>): MeshBranch {
  const all = repeaters ?? [];
  const online = devices?.filter(isDeviceOnline);
  const known = new Set(all.map(({ id }) => id));
  const left = new Set(all);
  const count = (id: string | null): number | null =>
    online?.filter(({ repeaterId }) => repeaterId === id).length ?? null;

  function adopt(candidates: Repeater[]): MeshBranch[] {
    return candidates.flatMap((repeater) => {
      if (!left.delete(repeater)) return [];
      const children = adopt(all.filter(({ parentId }) => parentId === repeater.id));
      return { repeater, deviceCount: count(repeater.id), children };
    });
  }
  const direct = adopt(all.filter(({ parentId }) => parentId === null || !known.has(parentId)));
  return { repeater: null, deviceCount: count(null), children: [...direct, ...adopt(all)] };
}
