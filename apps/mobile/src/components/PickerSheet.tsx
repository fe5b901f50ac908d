import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ChoiceProps, radiosOf } from './choice';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

type PickerSheetProps<Value> = ChoiceProps<Value> &
  Pick<SheetProps, 'visible' | 'title' | 'onClose'>;

export function PickerSheet<const Value>({
  visible,
  title,
  onClose,
  ...choice
}: PickerSheetProps<Value>): ReactElement {
  function onChange(value: Value): void {
    onClose();
    choice.onChange(value);
  }
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {radiosOf({ ...choice, onChange }).map(({ key, chosen, control, label, detail, icon }) => (
          <Row
            key={key}
            {...control}
            title={label}
            subtitle={detail}
            icon={icon}
            trailing={
              <Icon
                name={chosen ? 'check-circle' : 'radio-button-unchecked'}
                tone={chosen ? 'accent' : undefined}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
