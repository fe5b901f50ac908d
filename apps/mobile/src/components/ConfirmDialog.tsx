import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { answerQuestion, useQuestion } from '@/stores/confirm.store';
import { radius, space, useTheme } from '@/theme';
import { Button, ButtonRow } from './Button';
import { Layer } from './Layer';
import { Text } from './Text';

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { question } = useQuestion();
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const decline = (): void => answerQuestion(false);
  return (
    <Layer label={question.title} onRequestClose={decline}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text variant="lead" role="heading" aria-level={2}>
              {question.title}
            </Text>
            {!!question.message && <Text muted>{question.message}</Text>}
          </ScrollView>
          <ButtonRow>
            <Button
              variant="secondary"
              label={question.cancelLabel ?? t('cancel')}
              onPress={decline}
            />
            <Button
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: 20,
    padding: 20,
    borderRadius: radius.xl,
  },
  words: { gap: space.sm },
});
