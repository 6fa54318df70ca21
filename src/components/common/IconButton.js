import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An icon-only button. `label` is read by screen readers. */
export const IconButton = ({ icon, label, color, isDisabled, onPress }) => (
  <Touchable
    aria-label={label}
    isDisabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
