import type { PauseLength } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { useFormat } from '@/hooks/useFormat';
import { TimeRow } from './TimeRow';

const MINUTES = [15, 30, 60, 120];
const MORNING = '07:00';

interface PauseChoicesProps {
  home: HouseholdState;
  disabled: boolean;
  onChoose(length: PauseLength): void;
}

export function PauseChoices({ home, disabled, onChoose }: PauseChoicesProps): ReactElement {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { when } = useAccessWords(home);
  return (
    <View>
      {MINUTES.map((minutes) => (
        <Row
          key={minutes}
          icon="pause"
          title={t('pause.for', { length: format.duration(minutes * 60) })}
          disabled={disabled}
          onPress={() => onChoose({ minutes })}
        />
      ))}
      <Row
        icon="bedtime"
        title={t('pause.until', { time: MORNING })}
        disabled={disabled}
        onPress={() => onChoose({ until: MORNING })}
      />
      <TimeRow
        icon="schedule"
        title={t('pause.untilOther')}
        value={null}
        after={home.household ? when(home.household.at) : MORNING}
        disabled={disabled}
        onChange={(until) => onChoose({ until })}
      />
    </View>
  );
}
