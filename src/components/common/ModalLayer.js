import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";

/**
 * A full-screen native modal that stays above the keyboard. It is open while it
 * is mounted. iOS presents one modal at a time, so never mount two as siblings.
 */
export const ModalLayer = ({ onDismiss, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onDismiss}
  >
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {children}
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: "flex-end" },
});
