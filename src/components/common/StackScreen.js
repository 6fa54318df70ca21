import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { ScreenFrame } from "./ScreenFrame";

/** A ScreenFrame with a back button, `title` and the `actions` element at the right. */
export const StackScreen = ({ title, actions, ...frameProps }) => {
  const navigation = useNavigation();
  const header = (
    <Row gap={4} style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      <AppText
        variant="section"
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
  return <ScreenFrame header={header} {...frameProps} />;
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: 6, paddingVertical: 8 },
  title: { flex: 1 },
});
