import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A FlashList cell. */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  function reportSize(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      // Layout events arrive late, and FlashList throws on one for a row that has gone meanwhile.
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={reportSize} />;
}
