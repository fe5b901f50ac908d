import { zodResolver } from '@hookform/resolvers/zod';
import { dnsFormSchema } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Segmented } from '../Segmented';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  chosen: string[];
  error: string | null;
  /** Gives null if the change could not start. */
  onSave(servers: string[]): Promise<unknown>;
  onClose(): void;
}

export function DnsSheet({ chosen, error, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation(['modem-settings', 'common']);
  const [own, setOwn] = useState(chosen.length > 0);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dnsFormSchema),
    defaultValues: { first: chosen[0] ?? '', second: chosen[1] ?? '' },
  });
  const save = async (servers: string[]) => (await onSave(servers)) && onClose();

  return (
    <Sheet
      visible
      title={t('dns.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          busy={formState.isSubmitting}
          onPress={() => void (own ? handleSubmit(save)() : save([]))}
        />
      }
    >
      <Segmented
        label={t('dns.title')}
        value={own}
        onChange={setOwn}
        options={[
          { value: false, label: t('dns.operators') },
          { value: true, label: t('dns.own') },
        ]}
      />
      {own &&
        (['first', 'second'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`dns.${name}`)}
            wordError={() => t('errors.address')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            maxLength={15}
          />
        ))}
      <Text muted>{t(own ? 'dns.untested' : 'dns.delay')}</Text>
      {error && <Banner tone="bad" message={error} />}
    </Sheet>
  );
}
