import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useLayers } from '@/stores/layers.store';
import { ToastView } from './ToastView';

/** The empty Modal stays this long: another layer often follows, and so does a second tap. */
const LINGER_MS = 350;

function useLingering(open: boolean): boolean {
  const [wasOpen, setWasOpen] = useState(open);
  if (open && !wasOpen) setWasOpen(true);
  useEffect(() => {
    if (open || !wasOpen) return;
    const timer = setTimeout(() => setWasOpen(false), LINGER_MS);
    return () => clearTimeout(timer);
  }, [open, wasOpen]);
  return wasOpen;
}

/**
 * Draws every sheet, question and toast, in the app's only Modal. iOS presents and dismisses one
 * at a time, and two that come or go together can leave an invisible layer over the app.
 */
export function Overlays(): ReactElement {
  const { layers } = useLayers();
  const top = layers.at(-1);
  const visible = useLingering(!!top);

  return (
    <>
      {!top && <ToastView />}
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
        {top && <ToastView />}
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
