import { featuresNeeded, type ModemSettings, type SettingFeature } from '@modem/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { mergeSettings } from '@/services/line/settings';
import { useOperation, type OperationControl } from '../operations/useOperation';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

export interface ModemSettingsState {
  settings: ModemSettings | null;
  atMs: number | null;
  reading: boolean;
  refresh(): Promise<unknown>;
}

/** Reads the modem's settings when this screen comes into view. */
export function useModemSettings(): ModemSettingsState {
  const { store, watch, refresh } = useOpenLine().settings;
  const visible = useVisible();
  useEffect(() => (visible ? watch() : undefined), [watch, visible]);
  const state = useStore(store);
  return { settings: mergeSettings(state), atMs: state.atMs, reading: state.reading, refresh };
}

/** Follows the changes of one kind, wherever they were started. */
export const useSettingChange = (feature: SettingFeature): OperationControl =>
  useOperation(({ request }) => featuresNeeded(request).includes(feature));
