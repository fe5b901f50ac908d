import { isLinkLost, type LineReading, type ModemInfo } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePast } from '@/hooks/modem/usePast';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { TONE_ICONS } from '../Icon';
import { Stat, StatGrid } from '../Stat';
import { Text } from '../Text';

interface ConnectionCardProps {
  line: LineReading;
  modem: ModemInfo | null;
}

const LINK_TONES = { up: 'good', training: 'warn', down: 'bad', unknown: 'neutral' } as const;
const SESSION_TONES = { online: 'good', offline: 'bad', unknown: 'neutral' } as const;

export function ConnectionCard({ line, modem }: ConnectionCardProps): ReactElement {
  const { t } = useTranslation('line');
  const format = useFormat();
  const past = usePast();
  const link = line.state ?? 'unknown';
  const session = line.online === null ? 'unknown' : line.online ? 'online' : 'offline';
  // The link's uptime may come from an older, remote reading, but no session outlives its link.
  const linkUptimeS = line.linkUptimeS && Math.max(line.linkUptimeS, line.sessionUptimeS ?? 0);
  const lasting = (seconds: number | null | undefined): string | undefined =>
    seconds ? t('connection.for', { duration: format.duration(seconds) }) : undefined;

  return (
    <Card
      title={past ? t('connection.then', { time: past }) : t('connection.title')}
      icon="settings-ethernet"
    >
      <StatGrid>
        <Stat
          label={t('connection.link')}
          value={t(
            link === 'up' && line.access !== 'dsl' ? 'connection.linked' : `connection.${link}`,
          )}
          detail={isLinkLost(line) ? undefined : lasting(linkUptimeS)}
          icon={TONE_ICONS[LINK_TONES[link]]}
          tone={LINK_TONES[link]}
        />
        <Stat
          label={t('connection.internet')}
          value={t(`connection.${session}`)}
          detail={line.online ? lasting(line.sessionUptimeS) : undefined}
          icon={TONE_ICONS[SESSION_TONES[session]]}
          tone={SESSION_TONES[session]}
        />
      </StatGrid>
      {!!modem?.uptimeS && (
        <Text variant="caption" muted>
          {t('connection.running', { duration: format.duration(modem.uptimeS) })}
        </Text>
      )}
    </Card>
  );
}
