import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartState } from '@/components/connection/PartState';
import { RepeaterTree } from '@/components/repeaters/RepeaterTree';
import { Screen } from '@/components/Screen';
import { useSnapshot } from '@/hooks/modem/useSnapshot';

export default function RepeatersScreen(): ReactElement {
  const { t } = useTranslation('repeaters');
  const state = useSnapshot({ repeaters: 'current', devices: 'current', modem: 'rarely' });
  return (
    <Screen title={t('title')} onRefresh={state.refresh}>
      <PartState state={state} part="repeaters">
        {(_, snapshot) => <RepeaterTree snapshot={snapshot} />}
      </PartState>
    </Screen>
  );
}
