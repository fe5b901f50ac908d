import { QUESTION_LENGTH } from '@modem/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useConnection } from '@/hooks/modem/useConnection';
import { useAssistant } from '@/hooks/support/useAssistant';
import { useErrorText } from '@/hooks/useErrorText';
import { radius, space, useTheme } from '@/theme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Group } from '../Group';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useListInsets } from '../Screen';
import { Steps } from '../Steps';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { AssistantReply } from './AssistantReply';

export function AssistantChat(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { colors } = useTheme();
  const { paddingBottom } = useListInsets();
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const { turns, waiting, ask } = useAssistant();
  const [typed, setTyped] = useState('');
  const list = useRef<ScrollView>(null);
  const canAsk = backendUp && !waiting;
  const canSend = canAsk && typed.trim() !== '';

  function send(): void {
    if (!canSend) return;
    ask(typed.trim());
    setTyped('');
  }

  return (
    <>
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.turns}
      >
        <Card>
          <Text>{t('assistant.intro')}</Text>
        </Card>
        {turns.length === 0 && (
          <Group title={t('assistant.tryAsking')}>
            {t('assistant.examples', { returnObjects: true }).map((example) => (
              <Row key={example} title={example} disabled={!canAsk} onPress={() => ask(example)} />
            ))}
          </Group>
        )}
        {turns.map(({ question, answer, error }, place) => (
          <View
            key={place}
            aria-live="polite"
            style={styles.turn}
            // An answer can be taller than the screen, so it is shown from its question down.
            onLayout={({ nativeEvent: { layout } }) => {
              if (place === turns.length - 1) list.current?.scrollTo({ y: layout.y - space.sm });
            }}
          >
            <View style={[styles.question, { backgroundColor: colors.solid }]}>
              <Text style={{ color: colors.onSolid }}>{question}</Text>
            </View>
            {answer ? (
              <AssistantReply question={question} answer={answer} />
            ) : error ? (
              <Banner
                tone="bad"
                message={errorText(error)}
                action={{ label: t('common:retry'), onPress: () => ask(question, place) }}
              />
            ) : (
              <Steps steps={[{ label: t('assistant.thinking'), state: 'active' }]} />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.composer, { paddingBottom: paddingBottom - space.sm }]}>
        <TextField
          hideLabel
          label={t('assistant.question')}
          placeholder={t('assistant.question')}
          warning={backendUp ? undefined : t('assistant.offline')}
          value={typed}
          onChangeText={setTyped}
          maxLength={QUESTION_LENGTH}
          returnKeyType="send"
          onSubmitEditing={send}
          trailing={
            <IconButton
              plain
              icon="send"
              tone="accent"
              label={t('assistant.send')}
              disabled={!canSend}
              onPress={send}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  turns: { gap: space.md, padding: space.md, paddingTop: space.xs },
  turn: { gap: space.gap },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  composer: { paddingTop: space.sm, paddingHorizontal: space.md },
});
