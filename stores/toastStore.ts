import { createStore } from 'zustand';

import type { StoreFactory } from './container';

export interface Toast {
  message: string;
  /** `tick` celebrates a new life or year tick. */
  kind?: 'success' | 'tick' | 'error';
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export const createToastStore: StoreFactory<ToastState> = ({ adapters: { system } }) =>
  createStore((set) => ({
    toast: null,
    showToast(toast) {
      set({ toast });
      system.announceMessage(toast.message);
      if (toast.kind === 'tick') system.playHaptic('success');
    },
    hideToast: () => set({ toast: null }),
  }));
