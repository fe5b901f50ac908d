import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { FloorPlanViews } from '@/components/floor-plan/FloorPlanViews';
import { Screen } from '@/components/Screen';
import { useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';

export default function FloorPlanScreen(): ReactElement {
  const { t } = useTranslation('floor-plan');
  const query = useFloorPlan();
  const [held, setHeld] = useState(false);
  return (
    <Screen title={t('plan.title')} scrollEnabled={!held}>
      <QueryState query={query}>
        {(plan) => <FloorPlanViews plan={plan} onHold={setHeld} />}
      </QueryState>
    </Screen>
  );
}
