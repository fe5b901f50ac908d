import { DOWN_CODES, happeningAt, type Episode, type Moment } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLine } from '@/hooks/session/useLine';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import { useFormat } from '@/hooks/useFormat';
import { space, type Tone } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, TONE_ICONS } from '../Icon';
import { Lead } from '../Lead';
import { GradedFigure } from '../line/GradedFigure';
import { Text } from '../Text';
import { keyOf } from './EpisodeRow';

const CALM_TONES = {
  fine: 'good',
  held: 'neutral',
  restart: 'accent',
  unobserved: 'neutral',
} as const;

function Sentence({ tone, ...words }: { tone: Tone; title: string; detail: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.sentence}>
      <Icon name={TONE_ICONS[tone]} size={24} tone={tone} />
      <View style={styles.words}>
        <Lead {...words} />
      </View>
    </View>
  );
}

function Trouble({
  episodes: [main, ...others],
}: {
  episodes: [Episode, ...Episode[]];
}): ReactElement {
  const { t } = useTranslation('timeline');
  const words = useTimelineWords();
  const { title, cause, when } = words.episode(main);
  return (
    <>
      <Sentence
        tone={DOWN_CODES.includes(main.code) ? 'bad' : 'warn'}
        title={`${title}.`}
        detail={`${words.day(main.from)}, ${when}. ${cause}.`}
      />
      {main.evidence.length > 0 && (
        <View>
          {main.evidence.map((figure) => (
            <GradedFigure key={figure.id} figure={figure} />
          ))}
        </View>
      )}
      {others.map((other) => (
        <Text key={keyOf(other)} muted>
          {t('moment.also', { title: words.episode(other).title })}
        </Text>
      ))}
      {main.mac && (
        <Button
          label={t('moment.device')}
          variant="secondary"
          compact
          onPress={() => router.push(`/modem/device/${main.mac}`)}
        />
      )}
    </>
  );
}

export function HappeningCard({ moment, at }: { moment: Moment; at: number }): ReactElement {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const { day } = useTimelineWords();
  const { managed } = useLine();
  const happening = happeningAt(moment, at);
  return (
    <Card testID="happening">
      <Text variant="overline" muted>
        {`${day(at)}, ${format.time(at)}`}
      </Text>
      {happening.state === 'trouble' ? (
        <Trouble episodes={happening.episodes} />
      ) : (
        <Sentence
          tone={CALM_TONES[happening.state]}
          title={t(`moment.${happening.state}.title`)}
          detail={t(`moment.${happening.state}.detail`) + (managed ? '' : ` ${t('phoneOnly')}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
