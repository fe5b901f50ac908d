import type { DropCause, LineDrop } from '@modem/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryWords } from '@/hooks/line/useHistoryWords';
import { Group } from '../Group';
import type { IconName } from '../Icon';
import { Row } from '../Row';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

const CAUSE_ICONS: Record<DropCause, IconName> = {
  link: 'link-off',
  session: 'public-off',
  connection: 'link-off',
  reboot: 'power-off',
  restart: 'restart-alt',
};

export function DropList({ drops }: { drops: LineDrop[] }): ReactNode {
  const { t } = useTranslation('line');
  const words = useHistoryWords();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!drops.length) return null;

  return (
    <Group title={t('history.drops')} footer={t('history.dropsFooter')}>
      {drops.slice(0, shown).map((drop) => {
        const { cause, when, length } = words.drop(drop);
        return (
          <Row
            key={drop.startedAt + drop.cause}
            icon={CAUSE_ICONS[drop.cause]}
            tone={drop.cause === 'restart' ? 'accent' : 'bad'}
            title={cause}
            subtitle={`${when} · ${length}`}
          />
        );
      })}
      {drops.length > shown && (
        <Row title={t('history.showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Group>
  );
}
