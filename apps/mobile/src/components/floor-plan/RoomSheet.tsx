import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_GIVEN_NAME_LENGTH, PLAN_METRES, roomDraftSchema } from '@modem/core';
import type { PlanRect, Room, RoomDraft } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { planRefusal, usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { confirm } from '@/stores/confirm.store';
import { space } from '@/theme';

const MEASURES = ['w', 'h', 'x', 'y'] as const;
/** The room that the longest label needs at normal text size. */
const LABEL_WIDTH = 120;
const typed = z.string().transform((text) => (text.trim() ? Number(text) : NaN));
const formSchema = z
  .object({ name: z.string(), x: typed, y: typed, w: typed, h: typed })
  .pipe(roomDraftSchema);

interface RoomSheetProps {
  /** Null for a new one. */
  room: Room | null;
  rect: PlanRect;
  rooms: Room[];
  onClose(): void;
}

/** Does all that the gestures do. A refused save keeps what was typed. */
export function RoomSheet({ room, rect, rooms, onClose }: RoomSheetProps): ReactElement {
  const { t } = useTranslation(['floor-plan', 'common']);
  const changes = usePlanChanges();
  const { fontScale } = useWindowDimensions();
  const [failure, setFailure] = useState<unknown>();
  const [warned, setWarned] = useState(false);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: room?.name ?? '',
      ...Object.fromEntries(MEASURES.map((key) => [key, String(rect[key])])),
    },
  });
  const current = rooms.find(({ id }) => id === room?.id) ?? null;
  // Once told of another phone's change, the customer may go over it.
  const seen = warned ? current : room;
  const clash = ['changed', 'no-such-room'].includes(planRefusal(failure) ?? '');

  function fail(error: unknown): void {
    const reason = planRefusal(error);
    setFailure(reason === 'name-taken' ? undefined : error);
    if (reason === 'name-taken') setError('name', { message: reason });
    if (reason === 'changed' || reason === 'no-such-room') setWarned(true);
  }
  const save = handleSubmit((draft: RoomDraft) =>
    changes.saveRoom(seen, draft).then(onClose, fail),
  );

  async function remove(target: Room): Promise<void> {
    const agreed = await confirm({
      title: t('room.confirmDelete', { name: target.name }),
      message: t('room.confirmDeleteWhy'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed) await changes.deleteRoom(target).then(onClose, fail);
  }

  const theirs = current ? t('room.changedTo', { ...current }) : t('room.deleted');
  return (
    <Sheet
      visible
      title={t(room ? 'room.edit' : 'room.new')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {!!failure && <Banner tone="bad" message={clash ? theirs : changes.wordError(failure)} />}
          <ButtonRow>
            {seen && (
              <Button
                variant="secondary"
                label={t('room.delete')}
                disabled={!changes.ready}
                onPress={() => void remove(seen)}
              />
            )}
            <Button
              label={t('common:save')}
              busy={formState.isSubmitting}
              disabled={!changes.ready}
              onPress={() => void save()}
            />
          </ButtonRow>
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('room.name')}
        autoFocus={!room}
        returnKeyType="done"
        onSubmitEditing={() => changes.ready && void save()}
        wordError={(code) =>
          code === 'name-taken'
            ? t('plan.refused.name-taken')
            : t('room.badName', { max: MAX_GIVEN_NAME_LENGTH })
        }
      />
      <View style={styles.measures}>
        {MEASURES.map((key) => (
          <View key={key} style={[styles.measure, { minWidth: LABEL_WIDTH * fontScale }]}>
            <FormField
              control={control}
              name={key}
              label={t(`room.${key}`)}
              inputMode="numeric"
              selectTextOnFocus
              wordError={(code) =>
                code === 'off-grid'
                  ? t('room.offGrid', { max: PLAN_METRES })
                  : t(key === 'w' || key === 'h' ? 'room.badLength' : 'room.badOffset', {
                      max: PLAN_METRES,
                    })
              }
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  measure: { flexGrow: 1, flexBasis: '40%' },
});
