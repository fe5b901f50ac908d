import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { liveValue, type Claim } from '@/services/line/claims';
import { PastContext, space } from '@/theme';
import { LastReport } from './LastReport';
import { StaleBanner } from './StaleBanner';

type Dated = Extract<Claim<unknown>, { atMs: number }>;

function WhyOld({ atMs }: Dated): ReactNode {
  const { t } = useTranslation('shell');
  const offline = useConnection().mode === 'offline';
  const { claims, facts, error, refresh } = useSnapshot();
  const code = liveValue(claims.verdict)?.code;
  const banner = { since: atMs, onRetry: () => void refresh() };
  if (code === 'modem-silent') return <StaleBanner {...banner} cause={t('claim.silent')} />;
  if (offline) return <StaleBanner {...banner} title={t('offline.title')} />;
  if (error) return <StaleBanner {...banner} error={error} />;
  if (facts.wakeable === false) return <LastReport atMs={atMs} />;
  return <StaleBanner {...banner} cause={t('claim.noNewer')} />;
}

/** One line whether live or being checked, so that nothing below it moves when the answer comes. */
function Age(claim: Dated): ReactNode {
  const { t } = useTranslation('shell');
  const format = useFormat();
  const { standing, source, atMs, checking } = claim;
  if (standing === 'old' && !checking) return <WhyOld {...claim} />;
  const direct = standing === 'live' && source === 'local';
  const words = standing === 'old' ? 'claim.checking' : direct ? 'claim.live' : 'claim.readAt';
  return (
    <Text variant="caption" muted style={styles.age} testID={direct ? 'live' : 'age'}>
      {t(words, { time: format.recent(atMs) })}
    </Text>
  );
}

interface Props<Value> {
  claim: Claim<Value>;
  /** A function is called only when there is a value. */
  children: ReactNode | ((value: Value) => ReactNode);
  /** For the age, outside a padded screen. */
  ageStyle?: ViewStyle;
}

/**
 * Draws statuses under their age. Unless the claim is live, nothing inside is green, and
 * `usePast()` tells a sentence to go into the past tense.
 */
export function Claimed<Value>({ claim, children, ageStyle }: Props<Value>): ReactNode {
  if (claim.standing === 'unknown') return typeof children === 'function' ? null : children;
  return (
    <>
      <View style={ageStyle}>
        <Age {...claim} />
      </View>
      <PastContext value={claim.standing === 'old' ? claim.atMs : null}>
        {typeof children === 'function' ? children(claim.value) : children}
      </PastContext>
    </>
  );
}

const styles = StyleSheet.create({ age: { marginBottom: -space.sm, paddingHorizontal: space.xs } });
