import { type ReactElement, useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws confirmations and toasts. The app and each open sheet have one, and only the newest draws:
 * a sheet would cover the app's, and iOS presents a modal only from the one on top.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}
