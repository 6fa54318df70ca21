import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER, MIN_TOUCH_SIZE } from "../../../constants/layout";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { Touchable } from "../../common/Touchable";

const CALLOUT_WIDTH = 240;
const CALLOUT_GAP = 8;

/** Returns the style that puts a callout next to `point`, towards the centre of a view of `size`. */
const getCalloutPosition = (point, size) => ({
  ...(point.y > size.height / 2
    ? { bottom: size.height - point.y + MIN_TOUCH_SIZE }
    : { top: point.y + CALLOUT_GAP }),
  left: Math.min(
    Math.max(point.x - CALLOUT_WIDTH / 2, GUTTER),
    size.width - CALLOUT_WIDTH - GUTTER,
  ),
});

/**
 * Draws `pins` of `{ point, eventCount, title, description }` in a view of
 * `size`. When `isInteractive`, a tap on a pin toggles its callout.
 */
export const EventPins = ({ pins, size, isInteractive }) => {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPin = pins[selectedIndex];

  const renderPin = ({ point, eventCount, title, description }, index) => {
    const pinStyle = [
      styles.pin,
      { left: point.x - MIN_TOUCH_SIZE / 2, top: point.y - MIN_TOUCH_SIZE },
    ];
    const iconName = eventCount > 1 ? "map-marker-plus" : "map-marker";
    return isInteractive ? (
      <Touchable
        key={index}
        aria-label={`${title}. ${description}`}
        onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
        style={pinStyle}
      >
        <Icon name={iconName} size={38} color="error" />
      </Touchable>
    ) : (
      <View key={index} style={pinStyle}>
        <Icon name={iconName} size={26} color="error" />
      </View>
    );
  };

  return (
    <>
      {pins.map(renderPin)}
      {selectedPin ? (
        <Card
          variant="row"
          onPress={() => setSelectedIndex(null)}
          style={[styles.callout, getCalloutPosition(selectedPin.point, size)]}
        >
          <AppText variant="label" color="errorText">
            {selectedPin.title}
          </AppText>
          <AppText variant="secondary" color="text">
            {selectedPin.description}
          </AppText>
        </Card>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    // The glyph has about 3 px of empty space below its tip.
    height: MIN_TOUCH_SIZE + 3,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  callout: { position: "absolute", width: CALLOUT_WIDTH, gap: 2, padding: 12 },
});
