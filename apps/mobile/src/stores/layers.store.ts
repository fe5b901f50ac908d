import type { ReactNode } from 'react';
import { create } from 'zustand';

/** Something that covers the screen until it is closed: a sheet or a question. */
export interface OpenLayer {
  id: string;
  label: string;
  onRequestClose: () => void;
  content: ReactNode;
}

/** The last is on top. */
export const useLayers = create<{ layers: OpenLayer[] }>(() => ({ layers: [] }));

/** Puts a new layer on top, or redraws one in its place. */
export function drawLayer(layer: OpenLayer): void {
  useLayers.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((each) => (each.id === layer.id ? layer : each))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useLayers.setState(({ layers }) => ({ layers: layers.filter((each) => each.id !== id) }));
}
