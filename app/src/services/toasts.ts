/** The toast that `ToastHost` displays. A new toast replaces the current one. */
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../utils/errorMessage';

export interface Toast {
  message: string;
  isError: boolean;
  /** Replaces the default icon. */
  icon?: ReactNode;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, icon?: ReactNode): void {
  toastStore.setState({ toast: { message, icon, isError: false } });
}

export function showErrorMessage(message: string): void {
  toastStore.setState({ toast: { message, isError: true } });
}

export function showErrorToast(error: unknown): void {
  showErrorMessage(getErrorMessage(error));
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
