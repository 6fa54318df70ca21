import { StyleSheet } from "react-native";
import { IconButton } from "../components/common/IconButton";
import { Row } from "../components/common/Row";
import { ScreenFrame } from "../components/common/ScreenFrame";
import { TabScreen } from "../components/common/TabScreen";
import { ConnectionState } from "../components/drive/ConnectionState";
import { DriveDashboard } from "../components/drive/DriveDashboard";
import { DriveStatusLine } from "../components/drive/DriveStatusLine";
import { VoiceToggle } from "../components/drive/VoiceToggle";
import { GUTTER } from "../constants/layout";
import { useServices } from "../contexts/ServicesContext";
import { useDriveState } from "../hooks/useDriveState";
import { useSavedTripNavigation } from "../hooks/useSavedTripNavigation";
import { useCar } from "../hooks/useSelectedCar";

export const DriveScreen = ({ navigation }) => {
  const { drive } = useServices();
  const isLive = useDriveState(
    (state) => state.isRecording || state.connectionStatus === "connected",
  );
  const carId = useDriveState((state) => state.carId);
  const { data: car } = useCar(carId);
  useSavedTripNavigation();

  if (!isLive) {
    return (
      <TabScreen title="Drive">
        <ConnectionState />
      </TabScreen>
    );
  }

  const header = (
    <Row gap={0} style={styles.header}>
      <DriveStatusLine liveStore={drive.liveStore} carName={car?.nickname} />
      <VoiceToggle />
      <IconButton
        icon="cog"
        label="Settings"
        onPress={() => navigation.navigate("Settings")}
      />
    </Row>
  );
  return (
    <ScreenFrame header={header} isScrollable={false}>
      <DriveDashboard controller={drive} car={car} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8 },
});
