import { StyleSheet, View } from "react-native";
import { useContentStyle } from "../../hooks/useContentStyle";
import { CueBand } from "./CueBand";
import { LiveTiles } from "./LiveTiles";
import { MotionPanel } from "./MotionPanel";
import { TripButton } from "./TripButton";

/** The live view of a drive or demo `controller`. Each part subscribes to its own fields. */
export const DriveDashboard = ({ controller }) => {
  const contentStyle = useContentStyle();
  return (
    <View style={[contentStyle, styles.dashboard]}>
      <CueBand liveStore={controller.liveStore} />
      <MotionPanel liveStore={controller.liveStore} />
      <LiveTiles liveStore={controller.liveStore} />
      <TripButton controller={controller} />
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: { flex: 1, gap: 8 },
});
