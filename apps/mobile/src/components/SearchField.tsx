import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  clearLabel: string;
  maxLength: number;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ clearLabel, onChange, ...field }: SearchFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      trailing={
        field.value !== '' && (
          <IconButton plain icon="close" label={clearLabel} onPress={() => onChange('')} />
        )
      }
      {...field}
    />
  );
}
