import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { copyText } from '@/services/share.service';
import { Fact } from './Fact';

/** A password in the clear, to copy before it is needed. */
export function NewPassword({
  label,
  password,
}: Record<'label' | 'password', string>): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  return (
    <Fact exact label={label} value={password}>
      <Button
        compact
        variant="ghost"
        icon="content-copy"
        label={t('common:copy')}
        accessibilityLabel={t('password.copyAction')}
        onPress={() => void copyText(password)}
      />
    </Fact>
  );
}
