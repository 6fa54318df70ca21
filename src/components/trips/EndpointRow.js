import { StyleSheet, View } from "react-native";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { TintedIcon } from "../common/TintedIcon";

/**
 * One end of a trip, named by `label`. `onOpenPlace` receives the `place` that
 * contains it, or its `position` when there is none.
 */
export const EndpointRow = ({
  label,
  icon,
  tone,
  timeText,
  position,
  place,
  onOpenPlace,
}) => (
  <Row>
    <TintedIcon name={icon} tone={tone} size={20} />
    <View style={styles.texts}>
      <AppText variant="strong" numberOfLines={2}>
        {place?.name ?? label}
      </AppText>
      <AppText variant="secondary">{timeText}</AppText>
    </View>
    {place ? (
      <IconButton
        icon="pencil-outline"
        color="secondary"
        label={`Edit ${place.name}`}
        onPress={() => onOpenPlace(place)}
      />
    ) : (
      <Button
        variant="plain"
        label="Save as place"
        accessibilityLabel={`Save ${label.toLowerCase()} as place`}
        onPress={() => onOpenPlace(position)}
        style={styles.button}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({
  texts: { flex: 1 },
  button: { maxWidth: "45%", paddingHorizontal: 0 },
});
