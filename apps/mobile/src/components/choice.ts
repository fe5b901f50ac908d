import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown by pickers, under the label. */
  detail?: string;
}

/** One choice among a few: the props that `Segmented`, `Chips` and the pickers share. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

interface Radio<Value> extends Option<Value> {
  key: string;
  chosen: boolean;
  /** Makes a `Touchable` or a `Row` this option's radio button. */
  control: { role: 'radio'; 'aria-checked': boolean; disabled?: boolean; onPress(): void };
}

export function radiosOf<Value>(choice: ChoiceProps<Value>): Radio<Value>[] {
  return choice.options.map((option) => {
    const chosen = option.value === choice.value;
    const onPress = (): void => choice.onChange(option.value);
    return {
      ...option,
      key: String(option.value),
      chosen,
      control: { role: 'radio', 'aria-checked': chosen, disabled: choice.disabled, onPress },
    };
  });
}
