import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ANIMATION_DURATION_MS, GUTTER } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { ToastContext } from "../../contexts/ToastContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

// An error names a cause and a next step, which takes longer to read.
const TOAST_TONES = {
  success: { icon: "check-circle", durationMs: 2000 },
  error: { icon: "alert-circle", durationMs: 6000 },
};

/** Provides `useToast` to `children` and draws the current toast above them. */
export const ToastHost = ({ children }) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = "success") => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(
      () => setToast(null),
      TOAST_TONES[toast.tone].durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <View style={[styles.layer, { top: insets.top + 8 }]}>
          <Animated.View
            entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
            style={[
              styles.pill,
              { backgroundColor: palette.field, borderColor: palette.track },
            ]}
          >
            <Icon
              name={TOAST_TONES[toast.tone].icon}
              size={20}
              color={`${toast.tone}Text`}
            />
            <AppText variant="label" style={styles.message}>
              {toast.message}
            </AppText>
          </Animated.View>
        </View>
      ) : null}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 24,
    borderWidth: 1,
    boxShadow: "0 4px 16px #00000033",
  },
  message: { flexShrink: 1 },
});
