import { clamp, type ChainLink, type LinkState, type Verdict } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Claim } from '@/services/line/claims';
import { CONTENT_WIDTH, PastContext, space, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const LINK_ICONS: Record<ChainLink, IconName> = {
  device: 'devices',
  wifi: 'wifi',
  repeater: 'wifi-tethering',
  modem: 'router',
  line: 'cable',
  operator: 'public',
};

const STATE_LOOKS: Record<LinkState, { tone: Tone; mark: IconName }> = {
  ok: { tone: 'good', mark: 'check-circle' },
  note: { tone: 'accent', mark: 'info' },
  fault: { tone: 'bad', mark: 'error' },
  unknown: { tone: 'neutral', mark: 'help' },
};

const NODE = 38;
const MARK = 16;
/** What a link's name needs at normal text size. */
const LINK_WIDTH = 50;

type Link = Verdict['chain'][number];

/** Half of the wire between two links. It is whole only where both of them are known to work. */
function Wire({ own, other }: { own: Link; other: Link | undefined }): ReactElement {
  const { colors } = useTheme();
  const works = ({ state }: Link): boolean => state === 'ok' || state === 'note';
  const backgroundColor = other && (works(own) && works(other) ? colors.good.fill : colors.track);
  return <View style={[styles.wire, { backgroundColor }]} />;
}

function Links({ chain, culprit }: Pick<Verdict, 'chain' | 'culprit'>): ReactElement {
  const { t } = useTranslation('line');
  const { colors } = useTheme();
  // The names grow only while the chain stays on one line: the sentence above says the same.
  const room = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 2 * space.lg;
  const maxScale = clamp(room / (chain.length * LINK_WIDTH), 1, 2);

  return (
    <View style={styles.chain}>
      {chain.map((own, index) => {
        const { link, state } = own;
        const { tone, mark } = STATE_LOOKS[state];
        const blamed = link === culprit;
        const backgroundColor = blamed ? colors.solidDanger : colors[tone].tint;
        return (
          <View
            key={link}
            accessible
            role="img"
            aria-label={`${t(`link.${link}`)}: ${t(`linkState.${state}`)}`}
            style={styles.link}
          >
            <View style={styles.row}>
              <Wire own={own} other={chain[index - 1]} />
              <View style={[styles.node, { backgroundColor }]}>
                <Icon
                  name={LINK_ICONS[link]}
                  size={20}
                  color={blamed ? colors.onSolid : colors[tone].ink}
                />
                <View style={[styles.mark, { backgroundColor: colors.surface }]}>
                  <Icon name={mark} size={MARK} tone={tone} />
                </View>
              </View>
              <Wire own={own} other={chain[index + 1]} />
            </View>
            <Text
              variant="micro"
              muted
              tone={state === 'fault' ? 'bad' : undefined}
              center
              maxFontSizeMultiplier={maxScale}
            >
              {t(`link.${link}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** From the customer's devices to the operator, with the link at fault filled in. */
export function VerdictChain({ claim }: { claim: Claim<Verdict> }): ReactNode {
  if (claim.standing === 'unknown') return null;
  return (
    <PastContext value={claim.standing === 'old' ? claim.atMs : null}>
      <Links chain={claim.value.chain} culprit={claim.value.culprit} />
    </PastContext>
  );
}

const styles = StyleSheet.create({
  chain: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.gap,
    paddingTop: space.xs,
    marginHorizontal: -space.gap,
  },
  link: { flexGrow: 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wire: { flexGrow: 1, minWidth: 2, height: 2 },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: NODE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { position: 'absolute', top: -4, right: -4, borderRadius: MARK / 2 },
});
