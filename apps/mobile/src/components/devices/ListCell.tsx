import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell. Layout events arrive late, and FlashList 2.0 throws on one for a row that a
 * search has removed meanwhile, so they go to the cell's present handler or nowhere.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => void (handler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handler.current?.(event)} />;
}
