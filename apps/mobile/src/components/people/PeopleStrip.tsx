import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useCardSurface } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import { space, TARGET, type Tone } from '@/theme';
import { openPerson } from './open-person';
import { PersonSheet } from './PersonSheet';
import type { PeopleProps } from './PersonStanding';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  onPress(): void;
}

function Tile({ icon, tone, title, caption, onPress }: TileProps): ReactElement {
  const maxWidth = useWindowDimensions().width - 2 * space.md;
  return (
    <Touchable onPress={onPress} style={[useCardSurface(), styles.tile, { maxWidth }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {!!caption && (
          <Text variant="caption" muted>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Each person with how they stand, one tap from their pause. */
export function PeopleStrip({ entries, home }: PeopleProps): ReactElement {
  const { t } = useTranslation('people');
  const words = useAccessWords(home);
  const standings = home.people.map((person) => ({ person, ...words.ofPerson(person, entries) }));
  const failed = standings.find(({ tone }) => tone === 'warn');
  const [openId, setOpenId] = useState<string>();
  const open = home.people.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.line}
      >
        {standings.map(({ person: { id, name, hold }, brief, tone }) => (
          <Tile
            key={id}
            icon={tone === 'warn' ? 'warning-amber' : hold ? 'pause-circle' : 'person'}
            tone={tone}
            title={name}
            caption={brief}
            onPress={() => setOpenId(id)}
          />
        ))}
        <Tile
          icon="groups"
          tone="accent"
          title={t('title')}
          caption={t(home.people.length ? 'strip.all' : 'strip.invite')}
          onPress={() => router.push('/modem/people')}
        />
      </ScrollView>
      {failed && <Banner tone="warn" title={failed.person.name} message={failed.sentence} />}
      {open && (
        <PersonSheet
          person={open}
          entries={entries}
          home={home}
          onClose={close}
          footer={
            <Button
              variant="ghost"
              label={t('strip.open')}
              onPress={() => {
                close();
                openPerson(open.id);
              }}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.md },
  line: { flexGrow: 1, paddingHorizontal: space.md, gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: 6,
  },
  words: { flexShrink: 1 },
});
