import { type ReactElement, useState } from 'react';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Row, type RowProps } from './Row';

interface PickerRowProps<Value>
  extends ChoiceProps<Value>, Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  /** Shown while no option is chosen. */
  placeholder?: string;
}

/** A row that shows the current choice and opens a sheet of the others. */
export function PickerRow<const Value>({
  title,
  subtitle,
  icon,
  placeholder,
  ...choice
}: PickerRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        subtitle={subtitle}
        icon={icon}
        value={choice.options.find(({ value }) => value === choice.value)?.label ?? placeholder}
        trailing={<Icon name="unfold-more" size={20} />}
        disabled={choice.disabled}
        onPress={() => setOpen(true)}
      />
      <PickerSheet visible={open} title={title} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}
