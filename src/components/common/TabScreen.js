import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { GUTTER } from "../../constants/layout";
import { AppText } from "./AppText";
import { CarSwitcher } from "./CarSwitcher";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { ScreenFrame } from "./ScreenFrame";

/** A ScreenFrame with `title`, the car switcher and the gear. */
export const TabScreen = ({ title, ...frameProps }) => {
  const navigation = useNavigation();
  const header = (
    <Row gap={4} style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <CarSwitcher />
      <IconButton
        icon="cog"
        label="Settings"
        onPress={() => navigation.navigate("Settings")}
      />
    </Row>
  );
  return <ScreenFrame header={header} {...frameProps} />;
};

const styles = StyleSheet.create({
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8 },
  title: { flexGrow: 1, flexShrink: 0, marginRight: 12 },
});
