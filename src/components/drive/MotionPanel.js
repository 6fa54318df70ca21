import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { PedalBar } from "./PedalBar";
import { SpeedReadout } from "./SpeedReadout";
import { StopSummaryCard } from "./StopSummaryCard";

/** Speed and pedal, replaced in the same space by the stop summary during a stop. */
export const MotionPanel = ({ liveStore, glideLevel }) => {
  const stopSummary = useStore(liveStore, (state) => state.stopSummary);
  return (
    <View style={styles.panel}>
      {stopSummary ? (
        <StopSummaryCard summary={stopSummary} />
      ) : (
        <>
          <SpeedReadout liveStore={liveStore} />
          <PedalBar liveStore={liveStore} glideLevel={glideLevel} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 8, minHeight: 156 },
});
