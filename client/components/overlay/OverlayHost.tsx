import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ConfirmOverlay } from "@/components/overlay/ConfirmOverlay";
import { useOverlayStore } from "@/components/overlay/overlay-store";
import { Toast } from "@/components/overlay/Toast";
import { TouchBlocker } from "@/components/overlay/TouchBlocker";

interface OverlayHostProps {
  /** The enclosing native modal; undefined for the root host. */
  modalId?: string;
  children: ReactNode;
}

/**
 * iOS cannot present a modal from a sibling of an open one. Confirmations and toasts are therefore
 * plain views: the root and every modal contain a host, and only the topmost host renders them.
 */
export function OverlayHost({
  modalId,
  children,
}: OverlayHostProps): ReactElement {
  const store = useOverlayStore();
  const { modalIds, confirmation, toast: latestToast } = useStore(store);
  // Deferred, so that the change that a toast reports shows first.
  const toast = useDeferredValue(latestToast);
  const isTopmost = modalIds.at(-1) === modalId;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isTopmost && confirmation !== null}
        style={styles.fill}
      >
        {children}
      </View>
      {isTopmost && confirmation && <ConfirmOverlay {...confirmation} />}
      {isTopmost && toast && <Toast toast={toast} />}
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
