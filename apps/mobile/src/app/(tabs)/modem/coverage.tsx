import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { Coverage } from '@/components/floor-plan/Coverage';
import { Screen } from '@/components/Screen';
import { useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';

export default function CoverageScreen(): ReactElement {
  const { t } = useTranslation('floor-plan');
  const query = useFloorPlan();
  const [held, setHeld] = useState(false);
  return (
    <Screen title={t('coverage.title')} scrollEnabled={!held}>
      <QueryState query={query}>{(plan) => <Coverage plan={plan} onHold={setHeld} />}</QueryState>
    </Screen>
  );
}
