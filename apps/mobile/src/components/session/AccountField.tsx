import { MIN_ACCOUNT_PASSWORD, RECOVERY_CODE_DIGITS } from '@modem/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../FormField';
import type { TextFieldProps } from '../TextField';

const KINDS = {
  username: { autoComplete: 'username', autoCapitalize: 'none', autoCorrect: false },
  password: { secret: true, autoComplete: 'current-password' },
  newPassword: { secret: true, autoComplete: 'new-password' },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
} satisfies Record<string, Partial<TextFieldProps>>;

const LIMITS = { min: MIN_ACCOUNT_PASSWORD, digits: RECOVERY_CODE_DIGITS };

/** For `setError`: the backend refused the field's value, for the reason in `message`. */
export const refused = (message: string): { type: string; message: string } => ({
  type: 'refused',
  message,
});

interface Props<Values extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  kind: keyof typeof KINDS;
}

/** A field of the forms that sign in and set a password. */
export function AccountField<Values extends FieldValues, Output>({
  kind,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation('shell');
  function wordError(message: string, type: string): string {
    if (type === 'refused') return message;
    return type === 'too_big' ? t('fields.tooLong') : t(`fields.${kind}.needed`, LIMITS);
  }
  return (
    <FormField
      label={t(`fields.${kind}.label`)}
      hint={kind === 'newPassword' ? t('fields.newPassword.needed', LIMITS) : undefined}
      wordError={wordError}
      returnKeyType="next"
      submitBehavior="submit"
      {...KINDS[kind]}
      {...props}
    />
  );
}
