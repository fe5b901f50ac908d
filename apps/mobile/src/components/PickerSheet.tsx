import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

type PickerSheetProps<Value> = ChoiceProps<Value> &
  Pick<SheetProps, 'visible' | 'title' | 'onClose'>;

export function PickerSheet<const Value>({
  options,
  value,
  onChange,
  disabled,
  ...sheet
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              title={option.label}
              subtitle={option.detail}
              icon={option.icon}
              disabled={disabled}
              trailing={
                <Icon
                  name={chosen ? 'check-circle' : 'radio-button-unchecked'}
                  tone={chosen ? 'accent' : undefined}
                />
              }
              onPress={() => {
                sheet.onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
