import { useState } from "react";
import { useStore } from "zustand";
import { useToast } from "../../contexts/ToastContext";
import { useDataMutation } from "../../hooks/useDataMutation";
import { Button } from "../common/Button";
import { ConfirmModal } from "../common/ConfirmModal";

/** Start or End, disabled while the car moves. With the speed unknown, End asks first. */
export const TripButton = ({ controller }) => {
  const isRecording = useStore(
    controller.liveStore,
    (state) => state.isRecording,
  );
  const motion = useStore(controller.liveStore, (state) => state.motion);
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useToast();
  const endTrip = useDataMutation(async () => {
    const { tripDistanceMi, lastSavedTripId } = controller.liveStore.getState();
    await controller.endTrip();
    const isSaved =
      controller.liveStore.getState().lastSavedTripId !== lastSavedTripId;
    if (!isSaved && !tripDistanceMi)
      showToast("Nothing to save: the car didn’t move");
  });

  if (isConfirming && (motion === "moving" || !isRecording))
    setIsConfirming(false);

  if (!isRecording) {
    return (
      <Button
        icon="play"
        label="Start"
        isDisabled={motion !== "stopped"}
        onPress={controller.startTrip}
      />
    );
  }

  return (
    <>
      <Button
        icon="stop"
        label="End"
        isDisabled={motion === "moving"}
        onPress={
          motion === "unknown" ? () => setIsConfirming(true) : endTrip.mutate
        }
      />
      {isConfirming ? (
        <ConfirmModal
          title="Is the car stopped?"
          message="Feathermile can’t tell your speed right now. End the trip only when you have stopped."
          confirmLabel="End trip"
          tone="primary"
          onConfirm={endTrip.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
};
