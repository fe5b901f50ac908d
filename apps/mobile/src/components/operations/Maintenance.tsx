import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useModemActions } from '@/hooks/operations/useModemActions';
import { ActionOutcome } from './ActionOutcome';

/** Update firmware, with its progress and outcome, and the way to every past change. */
export function Maintenance(): ReactElement {
  const { t } = useTranslation('operations');
  const actions = useModemActions();
  const { operation, running, starting, offer, canUpdate } = actions;
  const { backendUp } = useConnection();
  const update = operation?.request.kind === 'firmware' ? operation : null;

  return (
    <Card
      title={t('actions.title')}
      icon="build"
      accessory={offer && !running && <Badge label={t('actions.badge')} tone="accent" />}
      testID="maintenance"
    >
      {(!update || update.state === 'done') && (
        <>
          {offer && <Text muted>{t('actions.offered', { version: offer.version })}</Text>}
          {!offer && backendUp && !update && (
            <Text muted>{t(offer === null ? 'actions.none' : 'actions.unknown')}</Text>
          )}
          <Button
            label={t('actions.update')}
            icon="system-update-alt"
            variant="secondary"
            disabled={starting || running || !offer || !canUpdate.allowed}
            onPress={() => void actions.update()}
          />
        </>
      )}
      <ActionOutcome kind="firmware" actions={actions} reason={offer && canUpdate.reason} />
      <Row
        icon="history"
        title={t('activity.title')}
        subtitle={t('activity.subtitle')}
        href="/modem/activity"
      />
    </Card>
  );
}
