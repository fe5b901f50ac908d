import { WIFI_PASSWORD_LENGTH, wifiPasswordSchema, wifiFieldError } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/TextField';

/** Names and passwords go to the modem exactly as typed. */
export const AS_TYPED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** A Wi-Fi password, checked as it is typed. */
export function PasswordField(props: TextFieldProps & { value: string }): ReactElement {
  const { t } = useTranslation('wifi');
  const error = props.value ? wifiFieldError(wifiPasswordSchema, props.value) : undefined;
  return (
    <TextField
      secret
      {...AS_TYPED}
      error={error && t(`invalid.${error}`, WIFI_PASSWORD_LENGTH)}
      {...props}
    />
  );
}
