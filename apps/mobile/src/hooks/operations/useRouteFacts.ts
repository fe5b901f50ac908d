import { useQuery } from '@tanstack/react-query';
import { localReadingQuery } from '@/services/line/local-reading';
import { remoteSnapshotQuery } from '@/services/line/readings';
import type { RouteFacts } from '@/services/line/routing';
import { useModeStore } from '@/stores/mode.store';
import { useLine } from '../session/useLine';

export function useRouteFacts(): RouteFacts {
  const { id } = useLine();
  const mode = useModeStore();
  const { data: remoteCapabilities } = useQuery({
    ...remoteSnapshotQuery(id),
    enabled: false,
    select: (snapshot) => snapshot.capabilities,
  });
  const { data: foundFirmware } = useQuery({
    ...localReadingQuery(id),
    select: (reading) => reading.modem?.offeredFirmware,
  });
  return { mode, remoteCapabilities, foundFirmware };
}
