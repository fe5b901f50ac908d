import { Stack, useIsFocused } from 'expo-router';
import { useDeferredValue, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { OnTopContext } from '@/hooks/useVisible';

/** A screen hears late that it is covered, so that it does not hold up the one that covers it. */
function OnTop({ children }: { children: ReactNode }): ReactNode {
  return <OnTopContext value={useDeferredValue(useIsFocused())}>{children}</OnTopContext>;
}

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <OnTop>{children}</OnTop>
);

/** From outside its tab, a link to the first screen can only add a second. This returns instead. */
const screenListeners: ComponentProps<typeof Stack>['screenListeners'] = ({
  route,
  navigation,
}) => ({
  focus() {
    const [first] = navigation.getState().routes;
    if (route.name === 'index' && first?.name === 'index' && first.key !== route.key) {
      navigation.popToTop();
    }
  },
});

/** The screens of one tab. Each draws its own header. */
export function TabStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      screenListeners={screenListeners}
    />
  );
}
