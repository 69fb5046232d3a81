import {
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, StyleSheet } from "react-native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useOverlayStore } from "@/components/overlay/overlay-store";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { Scrim } from "@/components/overlay/Scrim";

interface ModalLayerProps {
  onClose: () => void;
  children: ReactNode;
}

/** A native modal, open while mounted, that lays `children` out over a scrim and above the keyboard. */
export function ModalLayer({
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const store = useOverlayStore();
  const modalId = useId();

  useLayoutEffect(() => {
    store.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      store.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((id) => id !== modalId),
      }));
  }, [store, modalId]);

  // A native modal receives Android's back button in place of BackHandler listeners.
  function handleRequestClose(): void {
    const { confirmation } = store.getState();
    if (confirmation) confirmation.onAnswer(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleRequestClose}
    >
      <BottomTabBarHeightContext value={undefined}>
        <OverlayHost modalId={modalId}>
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            <Scrim onPress={handleRequestClose} />
            {children}
          </KeyboardAvoidingView>
        </OverlayHost>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
