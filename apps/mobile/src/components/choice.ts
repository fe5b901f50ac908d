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
