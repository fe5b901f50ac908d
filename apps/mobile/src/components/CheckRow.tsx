import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'check-circle' : 'radio-button-unchecked'}
      tone={checked ? 'accent' : undefined}
    />
  );
}

/** A row that is a checkbox, or one of a group of radio buttons. */
export function CheckRow({ checked, ...row }: RowProps & { checked: boolean }): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      trailing={<CheckMark checked={checked} />}
      {...row}
    />
  );
}
