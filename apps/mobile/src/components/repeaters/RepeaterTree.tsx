import { gradeBackhaul, meshTree } from '@modem/core';
import type { MeshBranch, Repeater, Snapshot } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GradeBadge } from '@/components/GradeBadge';
import { Group } from '@/components/Group';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Lead } from '@/components/Lead';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePast } from '@/hooks/modem/usePast';
import { useRepeaterName } from '@/hooks/repeaters/useRepeaterName';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme } from '@/theme';

const TILE = 40;

function Backhaul({ repeater }: { repeater: Repeater }): ReactElement {
  const { t } = useTranslation(['repeaters', 'common']);
  const format = useFormat();
  const { signal } = useDeviceWords();
  const { online, backhaul, backhaulRssiDbm, backhaulPercent, backhaulKbps } = repeater;
  if (online === false) return <Badge tone="bad" icon="link-off" label={t('offline')} />;
  const grade = gradeBackhaul(repeater);
  const facts = [
    t(`link.${backhaul ?? 'unknown'}`),
    signal({ rssiDbm: backhaulRssiDbm, signalPercent: backhaulPercent }),
    backhaulKbps !== null && format.rate(backhaulKbps),
  ];
  return (
    <>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      <GradeBadge grade={grade} label={grade === 'unknown' ? t('ungraded') : undefined} />
    </>
  );
}

function Branch({ branch, model }: { branch: MeshBranch; model?: string | null }): ReactElement {
  const { t } = useTranslation(['repeaters', 'common']);
  const borderColor = useTheme().colors.fieldBorder;
  const nameOf = useRepeaterName();
  const { repeater, deviceCount: count, children } = branch;
  const name = repeater ? nameOf(repeater) : t('common:modem');
  const facts = [
    repeater ? repeater.model : model,
    count !== null && repeater?.online !== false && t('common:deviceCount', { count }),
  ];
  return (
    <View role="group" aria-label={name}>
      <View style={styles.node}>
        {children.length > 0 && <View style={[styles.trunk, styles.fromTile, { borderColor }]} />}
        <IconTile
          size={TILE}
          icon={repeater ? 'settings-input-antenna' : 'router'}
          tone={repeater?.online === false ? 'neutral' : 'accent'}
        />
        <View style={styles.words}>
          <Text variant="heading" style={styles.text}>
            {name}
          </Text>
          <Text variant="caption" muted style={styles.text}>
            {facts.filter((fact) => fact && fact !== name).join(' · ')}
          </Text>
          {repeater && <Backhaul repeater={repeater} />}
        </View>
      </View>
      {children.map((child, index) => (
        <View key={child.repeater?.id} style={styles.child}>
          {index < children.length - 1 && <View style={[styles.trunk, { borderColor }]} />}
          <View style={[styles.elbow, { borderColor }]} />
          <Branch branch={child} />
        </View>
      ))}
    </View>
  );
}

export function RepeaterTree({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { t } = useTranslation(['repeaters', 'common']);
  const nameOf = useRepeaterName();
  const time = usePast();
  const all = snapshot.repeaters ?? [];
  const offline = all.find(({ online }) => online === false);
  const weak = all.find((repeater) => gradeBackhaul(repeater) === 'poor');
  const troubled = offline ?? weak;
  const summary = all.length === 0 ? 'none' : offline ? 'offline' : weak ? 'weak' : 'fine';
  return (
    <>
      <Lead
        title={t(`summary.${summary}.${time ? 'past' : 'title'}`, {
          name: troubled && nameOf(troubled),
          time,
        })}
        detail={t(`summary.${summary}.detail`)}
      />
      <Card>
        <Branch branch={meshTree(snapshot)} model={snapshot.modem?.model} />
      </Card>
      <Group>
        <Row icon="radar" title={t('coverage')} href="/modem/coverage" />
      </Group>
    </>
  );
}

const STEM = TILE / 2 - 1;

const styles = StyleSheet.create({
  node: { flexDirection: 'row', gap: space.gap },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  text: { maxWidth: '100%' },
  child: { paddingTop: space.md, paddingLeft: space.xl },
  trunk: { position: 'absolute', left: STEM, top: 0, bottom: 0, borderLeftWidth: 2 },
  fromTile: { top: TILE },
  elbow: {
    position: 'absolute',
    left: STEM,
    top: 0,
    width: space.xl - STEM,
    height: space.md + TILE / 2,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderBottomLeftRadius: radius.sm,
  },
});
