import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { getTint } from "../../constants/palettes";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Row";

const TONE_ICONS = {
  primary: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

/** A tinted message in `tone`, with an optional title and action. */
export const Notice = ({
  tone = "primary",
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
}) => {
  const palette = usePalette();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[
        styles.notice,
        {
          backgroundColor: getTint(palette[tone]),
          borderColor: `${palette[tone]}40`,
        },
      ]}
    >
      <Row gap={10} alignItems="flex-start">
        <Icon name={icon} size={20} color={`${tone}Text`} />
        <View style={styles.texts}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="secondary" color="text">
            {message}
          </AppText>
        </View>
      </Row>
      {actionLabel ? (
        <Button variant="outline" label={actionLabel} onPress={onAction} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 14, borderRadius: RADII.row, borderWidth: 1 },
  texts: { flex: 1, gap: 2 },
});
