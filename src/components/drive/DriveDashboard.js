import { StyleSheet, View } from "react-native";
import { useContentStyle } from "../../hooks/useContentStyle";
import { CueBand } from "./CueBand";
import { LiveTiles } from "./LiveTiles";
import { MotionPanel } from "./MotionPanel";
import { TripButton } from "./TripButton";
import { getGlideSupport } from "./glideSupport";

/**
 * The live view of a drive or demo `controller`. The demo has no `car`. Each
 * part subscribes to its own fields.
 */
export const DriveDashboard = ({ controller, car }) => {
  const contentStyle = useContentStyle();
  return (
    <View style={[contentStyle, styles.dashboard]}>
      <CueBand liveStore={controller.liveStore} />
      <MotionPanel
        liveStore={controller.liveStore}
        glideLevel={car ? getGlideSupport(car).level : "full"}
      />
      <LiveTiles liveStore={controller.liveStore} />
      <TripButton controller={controller} />
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: { flex: 1, gap: 8 },
});
