import { coverageByRoom, coverageModel, isDrawnRoom, RADIO_BANDS } from '@modem/core';
import type { FloorPlan, RadioBand, Room } from '@modem/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { GradeBadge } from '@/components/GradeBadge';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useAccessPoints, wifiSources } from '@/hooks/floor-plan/useAccessPoints';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { AccessPointRows } from './AccessPointRows';
import { CoverageMap } from './CoverageMap';
import { RoomTestSheet } from './RoomTestSheet';

interface CoverageProps {
  plan: FloorPlan;
  onHold(held: boolean): void;
}

export function Coverage({ plan, onHold }: CoverageProps): ReactElement {
  const { t } = useTranslation('floor-plan');
  const format = useFormat();
  const { snapshot } = useSnapshot({ devices: 'rarely', repeaters: 'rarely', networks: 'rarely' });
  const sources = wifiSources(useAccessPoints(plan));
  const [chosen, choose] = useState<RadioBand>('5');
  const [testing, setTesting] = useState<Room>();

  const onModem = RADIO_BANDS.filter((each) =>
    snapshot?.networks?.some(({ band }) => band === each),
  );
  const bands = onModem.length > 0 ? onModem : RADIO_BANDS;
  const band = bands.includes(chosen) ? chosen : bands[0]!;
  const model = coverageModel(plan.rooms.filter(isDrawnRoom), band, plan.samples);
  const toPlan = (): void => router.navigate('/modem/floor-plan');
  if (!plan.rooms.some(isDrawnRoom)) {
    return (
      <EmptyState
        icon="grid-view"
        title={t('plan.first')}
        message={t('coverage.needsPlan')}
        action={{ label: t('coverage.openPlan'), onPress: toPlan }}
      />
    );
  }

  const rows = coverageByRoom(plan, model, sources);
  const count = rows.filter(({ grade }) => grade === 'poor').length;
  const dbm = (value: number): string => format.unit(value, 'dBm', 0);

  return (
    <>
      <Text variant="lead">
        {sources.length === 0
          ? t('coverage.placeModem')
          : t(count ? 'coverage.weak' : 'coverage.fine', { count, band: format.band(band) })}
      </Text>
      {sources.length > 0 && (
        <Card>
          <Segmented
            label={t('coverage.band')}
            options={bands.map((value) => ({ value, label: format.band(value) }))}
            value={band}
            onChange={choose}
          />
          <CoverageMap plan={plan} model={model} onHold={onHold} />
          <Text variant="caption" muted>
            {t('coverage.about')}
          </Text>
        </Card>
      )}
      <AccessPointRows plan={plan} />
      <Group title={t('coverage.rooms')} footer={t('coverage.roomsFooter')}>
        {rows.map(({ room, sample, simulated, grade }) => {
          const lines = [
            sample &&
              t(`coverage.measured.${sample.source}`, {
                signal: dbm(sample.rssiDbm),
                when: format.date(sample.takenAt),
              }),
            simulated !== null && t('coverage.simulated', { signal: dbm(simulated) }),
          ];
          return (
            <Row
              key={room.id}
              testID="coverage-room"
              title={room.name}
              subtitle={lines.filter(Boolean).join('\n') || t('coverage.notMeasured')}
              value={
                grade === 'unknown' ? undefined : (
                  <GradeBadge grade={grade} label={t(`coverage.grade.${grade}`)} />
                )
              }
              onPress={() => setTesting(room)}
            />
          );
        })}
      </Group>
      <Group>
        <Row icon="grid-view" title={t('coverage.openPlan')} onPress={toPlan} />
      </Group>
      {testing && (
        <RoomTestSheet plan={plan} room={testing} onClose={() => setTesting(undefined)} />
      )}
    </>
  );
}
