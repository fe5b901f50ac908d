import { pauseDraftSchema, WEEKDAYS, type WeeklyPause } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AccessWords } from '@/hooks/people/useAccessWords';
import { useErrorText } from '@/hooks/useErrorText';
import { radius, space, TARGET, useTheme } from '@/theme';
import { TimeRow } from './TimeRow';

const BEDTIME: WeeklyPause = { days: [...WEEKDAYS], from: '22:00', to: '07:00' };

interface ScheduleSheetProps {
  /** Undefined for a new one. */
  schedule: WeeklyPause | undefined;
  words: AccessWords;
  cautions: ReactNode;
  /** Null deletes it. */
  onSave(schedule: WeeklyPause | null): Promise<unknown>;
  onClose(): void;
}

export function ScheduleSheet({
  schedule,
  words,
  cautions,
  onSave,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { colors } = useTheme();
  const errorText = useErrorText();
  const [edited, setDraft] = useState<WeeklyPause>();
  const draft = edited ?? schedule ?? BEDTIME;
  const { days, from, to } = draft;
  const save = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const fault = pauseDraftSchema.safeParse(draft).error?.issues[0]?.path[0];
  const toggle = (day: number): void =>
    setDraft({ ...draft, days: WEEKDAYS.filter((one) => (one === day) !== days.includes(one)) });

  return (
    <Sheet
      visible
      title={t(schedule ? 'schedule.edit' : 'schedule.add')}
      dirty={!!edited}
      onClose={onClose}
      footer={
        <>
          {save.error && <Banner tone="bad" message={errorText(save.error)} />}
          <ButtonRow>
            {schedule && (
              <Button
                variant="secondary"
                label={t('common:delete')}
                disabled={save.isPending}
                onPress={() => save.mutate(null)}
              />
            )}
            <Button
              label={t('common:save')}
              busy={save.isPending}
              disabled={!!fault}
              onPress={() => save.mutate(draft)}
            />
          </ButtonRow>
        </>
      }
    >
      <View>
        <TimeRow
          icon="bedtime"
          title={t('schedule.from')}
          value={from}
          onChange={(time) => setDraft({ ...draft, from: time })}
        />
        <TimeRow
          icon="wb-sunny"
          title={t(to < from ? 'schedule.toNextDay' : 'schedule.to')}
          value={to}
          onChange={(time) => setDraft({ ...draft, to: time })}
        />
      </View>
      <Text variant="label">{t('schedule.days')}</Text>
      <View role="group" aria-label={t('schedule.days')} style={styles.days}>
        {WEEKDAYS.map((day) => {
          const on = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={on}
              onPress={() => toggle(day)}
              style={[styles.day, { backgroundColor: on ? colors.solid : colors.divider }]}
            >
              <Text variant="label" center style={on && { color: colors.onSolid }}>
                {words.weekday(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!!fault && (
        <Text tone="bad" role="alert">
          {t(fault === 'days' ? 'schedule.noDays' : 'schedule.sameTimes')}
        </Text>
      )}
      {cautions}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
});
