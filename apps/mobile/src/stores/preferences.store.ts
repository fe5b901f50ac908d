import type { Language } from '@modem/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  notifications: boolean;
  /** By each card's `collapseId`. */
  collapsed: Record<string, boolean>;
}

/** The phone's own choices. They hold nothing of the account, and outlive sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: 'system',
      notifications: true,
      collapsed: {},
    }),
    {
      skipHydration: true,
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

export const prefer = (choice: Partial<Omit<Preferences, 'collapsed'>>): void =>
  void usePreferences.setState(choice);

export function setCollapsed(id: string, collapsed: boolean): void {
  usePreferences.setState((state) => ({ collapsed: { ...state.collapsed, [id]: collapsed } }));
}
