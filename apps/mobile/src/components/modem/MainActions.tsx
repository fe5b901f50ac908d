import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ActionOutcome } from '@/components/operations/ActionOutcome';
import { Shortcut, ShortcutGrid } from '@/components/Shortcut';
import { useModemActions } from '@/hooks/operations/useModemActions';

const SCREENS = [
  ['line', 'timeline'],
  ['wifi', 'wifi'],
  ['devices', 'devices'],
] as const;
const ACROSS = SCREENS.length + 1;

/** What people come for most, in one row under the verdict. */
export function MainActions(): ReactElement {
  const { t } = useTranslation(['shell', 'operations']);
  const actions = useModemActions();
  return (
    <Card testID="modem-actions">
      <ShortcutGrid>
        {SCREENS.map(([name, icon]) => (
          <Shortcut
            key={name}
            icon={icon}
            label={t(`shortcuts.${name}`)}
            href={`/modem/${name}`}
            across={ACROSS}
          />
        ))}
        <Shortcut
          icon="restart-alt"
          label={t('operations:actions.restart')}
          disabled={actions.starting || actions.running || !actions.canRestart.allowed}
          onPress={() => void actions.restart()}
          across={ACROSS}
        />
      </ShortcutGrid>
      <ActionOutcome kind="restart" actions={actions} reason={actions.canRestart.reason} />
    </Card>
  );
}
