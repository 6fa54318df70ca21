import { StyleSheet, View } from "react-native";
import { getTint } from "../../constants/palettes";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";

const RING_SIZE = 84;

/** A screen's verdict: `icon` in a ring of `tone`, with a title and an optional message. */
export const StatusCard = ({ icon, tone, title, message, children }) => {
  const palette = usePalette();
  const ringStyle = {
    borderColor: tone === "secondary" ? palette.track : palette[tone],
    backgroundColor: getTint(palette[tone]),
  };
  return (
    <Card variant="hero">
      <View style={[styles.ring, ringStyle]}>
        <Icon name={icon} size={38} color={tone} />
      </View>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 6,
  },
  texts: { gap: 4 },
});
