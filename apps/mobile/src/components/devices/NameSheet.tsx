import { givenNameSchema, MAX_GIVEN_NAME_LENGTH } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useErrorText } from '@/hooks/useErrorText';

interface NameSheetProps {
  title: string;
  initial?: string;
  /** Says what an empty name does. Without it, a name is required. */
  emptyHint?: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the name of a device or a room. A failed save keeps what was typed. */
export function NameSheet({
  title,
  initial = '',
  emptyHint,
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const errorText = useErrorText();
  const [text, setText] = useState(initial);
  const save = useMutation({ mutationFn: (name: string) => onSave(name), onSuccess: onClose });
  const name = text.trim();
  const invalid = name !== '' && !givenNameSchema.safeParse(name).success;
  const ready = !invalid && (name !== '' || emptyHint !== undefined);

  function submit(): void {
    if (ready && !save.isPending) save.mutate(name);
  }

  return (
    <Sheet
      visible
      title={title}
      dirty={text !== initial}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} busy={save.isPending} disabled={!ready} onPress={submit} />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('edit.name')}
        hint={emptyHint}
        error={
          invalid
            ? t('edit.invalid', { max: MAX_GIVEN_NAME_LENGTH })
            : save.error
              ? errorText(save.error)
              : undefined
        }
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
