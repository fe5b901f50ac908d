import { gradeWifiRssi, isDrawnRoom, readingCorrectionDb } from '@modem/core';
import type { FloorPlan, Room } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { GRADE_TONES } from '@/components/GradeBadge';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { useAccessPoints, wifiSources } from '@/hooks/floor-plan/useAccessPoints';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { useConnection } from '@/hooks/modem/useConnection';
import { useOpenLine } from '@/hooks/session/useLine';
import { useFormat } from '@/hooks/useFormat';
import { measureWifiSignal, type SignalOutcome } from '@/hooks/floor-plan/room-test';

interface RoomTestSheetProps {
  plan: FloorPlan;
  room: Room;
  onClose(): void;
}

function Outcome({ outcome }: { outcome: SignalOutcome }): ReactElement {
  const { t } = useTranslation(['floor-plan', 'common']);
  const format = useFormat();
  if (typeof outcome === 'string') {
    const settings = { label: t('common:openSettings'), onPress: () => void openSettings() };
    return (
      <Banner
        tone="warn"
        message={t(`roomTest.${outcome}`)}
        action={outcome === 'no-permission' ? settings : undefined}
      />
    );
  }
  const grade = gradeWifiRssi(outcome.rssiDbm);
  return (
    <Banner
      tone={GRADE_TONES[grade]}
      title={`${t(`coverage.grade.${grade}`)} · ${format.unit(outcome.rssiDbm, 'dBm', 0)}`}
      message={t(`roomTest.source.${outcome.source}`)}
    />
  );
}

export function RoomTestSheet({ plan, room, onClose }: RoomTestSheetProps): ReactElement {
  const { t } = useTranslation(['floor-plan', 'common']);
  const line = useOpenLine();
  const phone = useThisPhone();
  const { atHome, backendUp } = useConnection();
  const { saveReading, wordError } = usePlanChanges();
  const sources = wifiSources(useAccessPoints(plan));

  const test = useMutation({
    async mutationFn(): Promise<SignalOutcome> {
      const outcome = await measureWifiSignal(line, phone?.mac);
      if (typeof outcome === 'string') return outcome;
      const correctionDb = isDrawnRoom(room)
        ? readingCorrectionDb(outcome, room, plan.rooms.filter(isDrawnRoom), sources)
        : null;
      await saveReading(room, { ...outcome, correctionDb });
      return outcome;
    },
  });
  const outcome = atHome ? test.data : 'not-at-home';

  return (
    <Sheet
      visible
      title={room.name}
      onClose={onClose}
      footer={
        <Button
          icon="network-check"
          label={t('roomTest.measure')}
          busy={test.isPending}
          disabled={!atHome || !backendUp}
          onPress={test.mutate}
        />
      }
    >
      <Text>{t('roomTest.how')}</Text>
      {outcome && <Outcome outcome={outcome} />}
      {test.error && <Banner tone="bad" message={wordError(test.error)} />}
    </Sheet>
  );
}
