import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { Notice } from "./Notice";

/**
 * A centred question inside a ModalLayer. `onClose` runs on cancel and after
 * `onConfirm` resolves; a rejection is shown in the dialog.
 */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  tone = "error",
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const confirmation = useAsyncAction(onConfirm, { onSuccess: onClose });

  const handleCancel = () => {
    if (!confirmation.isPending) onClose();
  };

  return (
    <View style={[styles.container, { paddingTop: insets.top + 16 }]}>
      <Backdrop onPress={handleCancel} />
      <View
        role="alertdialog"
        style={[
          styles.dialog,
          { backgroundColor: palette.card, borderColor: palette.border },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="section" role="heading" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText color="secondaryText" isCentered>
              {message}
            </AppText>
          ) : null}
          {children}
          {confirmation.errorMessage ? (
            <Notice tone="error" message={confirmation.errorMessage} />
          ) : null}
          <Button
            label={confirmLabel}
            tone={tone}
            isLoading={confirmation.isPending}
            isDisabled={isConfirmDisabled}
            onPress={confirmation.run}
          />
          <Button
            variant="outline"
            label={cancelLabel}
            isDisabled={confirmation.isPending}
            onPress={handleCancel}
          />
        </ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 28,
    paddingBottom: 16,
  },
  dialog: { flexShrink: 1, borderRadius: RADII.tile, borderWidth: 1 },
  content: { gap: 12, padding: 24 },
});
