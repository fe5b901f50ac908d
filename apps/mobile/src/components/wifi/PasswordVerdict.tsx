import type { Network } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { useErrorText } from '@/hooks/useErrorText';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { toast } from '@/stores/toast.store';

/** Takes the customer's word on a new password that nothing has confirmed, on every band that got it. */
export function PasswordVerdict({ wifi, network }: { wifi: Wifi; network: Network }): ReactNode {
  const { t } = useTranslation('wifi');
  const errorText = useErrorText();
  const { of, remember } = wifi.passphrases;
  const { likely, candidates } = of(network);
  const twins = (wifi.networks ?? []).filter(
    (each) => of(each).likely?.password === likely?.password,
  );
  const answer = useMutation({
    mutationFn: (which: 'new' | 'old') =>
      Promise.all(
        twins.map((each) => {
          const copy = of(each).candidates[which === 'new' ? 0 : 1];
          return copy && remember(each, copy.password);
        }),
      ),
    onError: (error) => toast(errorText(error), 'bad'),
  });
  if (!likely) return null;

  return (
    <ButtonRow>
      {(candidates.length > 1 ? (['old', 'new'] as const) : (['new'] as const)).map((which) => (
        <Button
          key={which}
          compact
          variant="secondary"
          label={t(`verdict.${which}`)}
          disabled={answer.isPending}
          onPress={() => answer.mutate(which)}
        />
      ))}
    </ButtonRow>
  );
}
