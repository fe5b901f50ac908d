import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useLayers } from '@/stores/layers.store';
import { ToastView } from './ToastView';

/**
 * Draws every sheet, question and toast, in the app's only Modal. iOS presents and dismisses one
 * at a time, and two that come or go together can leave an invisible layer over the app.
 */
export function Overlays(): ReactElement {
  const { layers } = useLayers();
  const top = layers.at(-1);
  // It stays up for a moment when empty, since one layer often follows another.
  const visible = useDeferredValue(!!top) || !!top;

  return (
    <>
      {!visible && <ToastView />}
      <Modal
        visible={visible}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        aria-label={top?.label}
        onRequestClose={() => top?.onRequestClose()}
      >
        {layers.map((layer) => (
          <Level key={layer.id} onTop={layer === top}>
            {layer.content}
          </Level>
        ))}
        {visible && <ToastView />}
      </Modal>
    </>
  );
}

/** Only the layer on top can be reached, by a keyboard or a screen reader too. */
function Level({ onTop, children }: { onTop: boolean; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || !onTop) return;
    const element = view.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
  }, [onTop]);

  return (
    <View ref={view} tabIndex={-1} aria-hidden={!onTop} {...{ inert: !onTop }} style={styles.level}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ level: { position: 'absolute', inset: 0, outlineWidth: 0 } });
