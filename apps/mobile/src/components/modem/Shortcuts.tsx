import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Shortcut, ShortcutGrid } from '@/components/Shortcut';

const SHORTCUTS = [
  ['timeline', 'manage-search'],
  ['line-tests', 'speed'],
  ['people', 'groups'],
  ['guest', 'group-add'],
  ['repeaters', 'hub'],
  ['coverage', 'radar'],
  ['floor-plan', 'grid-view'],
  ['checkup', 'health-and-safety'],
  ['managed-wifi', 'auto-fix-high'],
  ['ports', 'alt-route'],
  ['usb', 'usb'],
  ['voice', 'call'],
] as const;

export const Shortcuts = memo(function Shortcuts(): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <Card title={t('home.shortcuts')} collapseId="shortcuts">
      <ShortcutGrid>
        {SHORTCUTS.map(([name, icon]) => (
          <Shortcut key={name} icon={icon} label={t(`shortcuts.${name}`)} href={`/modem/${name}`} />
        ))}
      </ShortcutGrid>
    </Card>
  );
});
