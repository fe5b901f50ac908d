import { CONTACT_SLOTS, TICKET_TEXT_LENGTH } from '@modem/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useReportForm } from '@/hooks/support/useReportForm';
import { useErrorText } from '@/hooks/useErrorText';
import { confirmDiscard } from '@/stores/confirm.store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chips } from '../Chips';
import { FormField } from '../FormField';
import { Text } from '../Text';

type TextError = 'required' | 'too-long' | 'characters';

export function FaultForm(): ReactElement {
  const { t } = useTranslation('support');
  const { control, services, restored, sending, error, send, discard } = useReportForm();
  const { backendUp } = useConnection();
  const errorText = useErrorText();
  const choices = {
    service: services.map((value) => ({ value, label: t(`service.${value}`) })),
    slot: CONTACT_SLOTS.map((value) => ({ value, label: t(`slot.${value}`) })),
  };
  const choose = (name: keyof typeof choices): ReactElement => (
    <>
      <Text variant="label" aria-hidden>
        {t(`report.${name}`)}
      </Text>
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange } }) => (
          <Chips<string>
            label={t(`report.${name}`)}
            options={choices[name]}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );

  return (
    <>
      {restored && (
        <Banner
          message={t('report.restored')}
          action={{
            label: t('report.discard'),
            onPress: async () => (await confirmDiscard()) && discard(),
          }}
        />
      )}
      <Card>
        {choose('service')}
        <FormField
          multiline
          control={control}
          name="description"
          label={t('report.description')}
          hint={t('report.hint')}
          wordError={(code) => t(`report.errors.${code as TextError}`, { max: TICKET_TEXT_LENGTH })}
        />
        {choose('slot')}
        <FormField
          control={control}
          name="contactNumber"
          label={t('report.number')}
          inputMode="tel"
          autoComplete="tel"
          wordError={() => t('report.errors.number')}
        />
      </Card>
      {!backendUp && <Banner tone="warn" message={t('report.offline')} />}
      {backendUp && error && <Banner tone="bad" message={errorText(error)} />}
      <Button label={t('report.send')} busy={sending} disabled={!backendUp} onPress={send} />
      <Text variant="caption" muted center>
        {t('report.evidence')}
      </Text>
    </>
  );
}
