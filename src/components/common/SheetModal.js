import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Row } from "./Row";

const SHEET_PADDING = 28;

/**
 * A bottom sheet, open while it is mounted. `children` scroll, `footer` stays
 * in view, and `overlay` (a ConfirmDialog) covers the sheet.
 */
export const SheetModal = ({ title, onClose, footer, overlay, children }) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetStyle = {
    backgroundColor: palette.card,
    marginTop: insets.top + 24,
    paddingBottom: Math.max(insets.bottom, 20),
  };

  return (
    <ModalLayer onDismiss={onClose}>
      <Backdrop onPress={onClose} />
      <View aria-hidden={Boolean(overlay)} style={[styles.sheet, sheetStyle]}>
        <Row style={styles.header}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color="secondary"
            onPress={onClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {overlay ? <View style={StyleSheet.absoluteFill}>{overlay}</View> : null}
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    paddingTop: 20,
    paddingBottom: 8,
    paddingLeft: SHEET_PADDING,
    paddingRight: 18,
  },
  title: { flex: 1 },
  content: {
    gap: 16,
    paddingHorizontal: SHEET_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
  footer: { gap: 8, paddingHorizontal: SHEET_PADDING, paddingTop: 8 },
});
