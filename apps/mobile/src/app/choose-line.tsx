import type { Line } from '@modem/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { LineStateBadge } from '@/components/timeline/LineStateBadge';
import { useLines } from '@/hooks/session/useLines';
import { useLineStates } from '@/hooks/timeline/useLineStates';
import { signOut } from '@/services/account/session';
import { chooseLine, useSessionStore } from '@/stores/session.store';

const ICONS = { FTTH: 'bolt', FTTC: 'cable', ADSL: 'call', FWA: 'cell-tower' } as const;

function choose(line: Line): void {
  chooseLine(line);
  // The tabs become reachable with the render that follows.
  setTimeout(() => router.dismissTo('/modem'));
}

export default function LinePickerScreen(): ReactNode {
  const { t } = useTranslation('shell');
  const lines = useLines();
  const chosen = useSessionStore((state) => state.line);
  const states = useLineStates();

  function badgeOf({ id }: Line): ReactNode {
    const state = states.find(({ lineId }) => lineId === id);
    return state && <LineStateBadge state={state} />;
  }

  return (
    <Screen
      title={t('lines.title')}
      back={chosen !== null}
      tabBar={false}
      onRefresh={lines.refetch}
    >
      <QueryState query={lines}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon="router" title={t('lines.none')} message={t('lines.noneAdvice')} />
          ) : (
            <Group>
              {all.map((line) => (
                <Row
                  key={line.id}
                  icon={ICONS[line.technology]}
                  title={line.addressLabel}
                  subtitle={`${line.number} · ${line.technology}`}
                  value={badgeOf(line)}
                  trailing={
                    line.id === chosen?.id ? <Icon name="check" tone="accent" /> : undefined
                  }
                  onPress={() => choose(line)}
                />
              ))}
            </Group>
          )
        }
      </QueryState>
      {!chosen && <Button variant="ghost" label={t('lines.signOut')} onPress={signOut} />}
    </Screen>
  );
}
