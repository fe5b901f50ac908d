import { useContextBridge } from 'its-fine';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { drawLayer, type OpenLayer, removeLayer } from '@/stores/layers.store';

type LayerProps = Pick<OpenLayer, 'label' | 'onRequestClose'> & { children: ReactNode };

/** Has `Overlays` draw its children over the whole app, with the contexts that they have here. */
export function Layer({ children, ...layer }: LayerProps): null {
  const id = useId();
  const Contexts = useContextBridge();
  useLayoutEffect(() => drawLayer({ id, ...layer, content: <Contexts>{children}</Contexts> }));
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return null;
}
