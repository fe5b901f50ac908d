import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInHome, UNSEEN } from '@/hooks/line/useVerdictWords';
import type { LineState } from '@/hooks/timeline/useLineStates';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { Badge } from '../Badge';

/** A stored reading is not live, so none of these is green, and what it showed has its time. */
const LOOKS = {
  fine: { tone: 'neutral', icon: 'check-circle', dated: true },
  home: { tone: 'warn', icon: 'warning', dated: true },
  fault: { tone: 'bad', icon: 'error', dated: true },
  outage: { tone: 'bad', icon: 'public-off', dated: false },
  silent: { tone: 'bad', icon: 'power-off', dated: false },
  restarting: { tone: 'accent', icon: 'restart-alt', dated: false },
  unknown: { tone: 'neutral', icon: 'help-outline', dated: false },
} as const;

function kindOf(state: LineState): keyof typeof LOOKS {
  const { code } = state;
  if (code === 'healthy') return 'fine';
  if (code === 'modem-silent') return 'silent';
  if (code === 'area-outage' || code === 'area-down') return 'outage';
  if (code === 'restarting' || code === 'connecting') return 'restarting';
  if (UNSEEN.includes(code)) return 'unknown';
  return isInHome(state) || code === 'line-full' ? 'home' : 'fault';
}

export function LineStateBadge({ state }: { state: LineState }): ReactElement {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const kind = kindOf(state);
  const { dated, ...look } = LOOKS[kind];
  const words = t(`state.${kind}`);
  const when = format.recent(state.readAt);
  return (
    <View style={styles.ownLine}>
      <Badge label={dated ? t('state.at', { state: words, when }) : words} {...look} />
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%', alignItems: 'flex-start', paddingTop: space.xs },
});
