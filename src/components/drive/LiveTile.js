import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useDriveFigureScale } from "../../hooks/useDriveFigureScale";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

/** Shows `selectText(liveState)`, and renders again only when that text changes. */
export const LiveTile = ({ liveStore, selectText, icon, tone, label }) => {
  const scale = useDriveFigureScale();
  const text = useStore(liveStore, selectText);
  return (
    <Card accessible aria-label={`${label}: ${text}`} style={styles.tile}>
      <AppText
        variant="score"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: 40 * scale, lineHeight: 46 * scale }}
      >
        {text}
      </AppText>
      <Row gap={4}>
        <Icon name={icon} size={16} color={tone} />
        <AppText variant="secondary" allowFontScaling={false}>
          {label}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 0,
    padding: 0,
  },
});
