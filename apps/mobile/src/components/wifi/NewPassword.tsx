import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { copyText } from '@/services/platform/share';
import { Fact } from './Fact';

/** A password in the clear, to copy before it is needed. */
export function NewPassword({
  label,
  password,
}: Record<'label' | 'password', string>): ReactElement {
  const { t } = useTranslation('wifi');
  return (
    <Fact exact label={label} value={password}>
      <IconButton
        tone="accent"
        icon="content-copy"
        label={t('password.copyAction')}
        onPress={() => void copyText(password)}
      />
    </Fact>
  );
}
