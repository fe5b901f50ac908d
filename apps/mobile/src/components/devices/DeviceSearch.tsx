import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

interface DeviceSearchProps {
  query: string;
  onChange(query: string): void;
}

export function DeviceSearch({ query, onChange }: DeviceSearchProps): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <TextField
      hideLabel
      icon="search"
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton plain icon="close" label={t('search.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
