import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/SearchField';

interface DeviceSearchProps {
  query: string;
  onChange(query: string): void;
}

export function DeviceSearch({ query, onChange }: DeviceSearchProps): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <SearchField
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      clearLabel={t('search.clear')}
      maxLength={100}
      value={query}
      onChange={onChange}
    />
  );
}
