import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useModemActions } from '@/hooks/operations/useModemActions';
import { OperationProgress } from './OperationProgress';

/** Restart and Update firmware, with their progress and outcome. */
export function ModemActions(): ReactElement {
  const { t } = useTranslation('operations');
  const actions = useModemActions();
  const { operation, running, starting, error, offer, canRestart, canUpdate } = actions;
  const { backendUp } = useConnection();
  const reason = canRestart.reason ?? (offer && canUpdate.reason);
  const idle = !operation || operation.state === 'done';

  return (
    <Card
      title={t('actions.title')}
      icon="build"
      accessory={offer && !running && <Badge label={t('actions.badge')} tone="accent" />}
      testID="modem-actions"
    >
      {operation && (
        <OperationProgress
          operation={operation}
          onRetry={actions.retry}
          canRetry={actions.canRetry}
          onDismiss={actions.dismiss}
        />
      )}
      {error && !running && <Banner tone="warn" message={error} />}
      {idle && (
        <>
          {offer && <Text muted>{t('actions.offered', { version: offer.version })}</Text>}
          {!offer && backendUp && !operation && (
            <Text muted>{t(offer === null ? 'actions.none' : 'actions.unknown')}</Text>
          )}
          <ButtonRow>
            <Button
              label={t('actions.restart')}
              icon="restart-alt"
              variant="secondary"
              disabled={starting || !canRestart.allowed}
              onPress={() => void actions.restart()}
            />
            <Button
              label={t('actions.update')}
              icon="system-update-alt"
              variant="secondary"
              disabled={starting || !offer || !canUpdate.allowed}
              onPress={() => void actions.update()}
            />
          </ButtonRow>
        </>
      )}
      {!!reason && !running && (
        <Text variant="caption" muted>
          {reason}
        </Text>
      )}
      <Row
        icon="history"
        title={t('activity.title')}
        subtitle={t('activity.subtitle')}
        href="/modem/activity"
      />
    </Card>
  );
}
