import { createContext, use } from "react";
import { createStore, type StoreApi } from "zustand";

import type { Action } from "@/components/Button";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastOptions {
  message: string;
  /** Defaults to "success". */
  tone?: "success" | "warning" | "danger";
  action?: Action;
}

export interface Confirmation extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

interface OverlayState {
  /** The open native modals, from bottom to top. */
  modalIds: string[];
  confirmation: Confirmation | null;
  toast: ToastOptions | null;
}

type OverlayStore = StoreApi<OverlayState>;

export const OverlayContext = createContext<OverlayStore | null>(null);

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    modalIds: [],
    confirmation: null,
    toast: null,
  }));
}

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store)
    throw new Error("useOverlayStore requires a DesignSystemProvider ancestor");
  return store;
}
