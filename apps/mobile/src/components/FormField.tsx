import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the schema's message, often a code from core, or its type into words. */
  wordError?: (message: string, type: string) => string;
}

/** A `TextField` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  wordError = (message) => message,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && wordError(error.message ?? '', error.type)}
      {...props}
    />
  );
}
