import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { Row } from "./Row";

/** Two buttons side by side, from the Button props `left` and `right`. They stack when their labels do not fit. */
export const ButtonPair = ({ left, right, isDisabled }) => (
  <Row style={styles.row}>
    <Button
      variant="outline"
      isDisabled={isDisabled}
      style={styles.button}
      {...left}
    />
    <Button
      variant="outline"
      isDisabled={isDisabled}
      style={styles.button}
      {...right}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  button: { flexGrow: 1, minWidth: "45%" },
});
