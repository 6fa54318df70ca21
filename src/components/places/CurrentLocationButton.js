import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { requestCurrentPosition } from "../../services/places/currentPosition";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

/** Passes the phone's position to `onPosition`, or explains why it is unavailable. */
export const CurrentLocationButton = ({ onPosition }) => {
  const { platform } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const positionRequest = useAsyncAction(async () => {
    setIsPermissionDenied(false);
    const position = await requestCurrentPosition(platform);
    if (position) onPosition(position);
    else setIsPermissionDenied(true);
  });

  return (
    <>
      <Button
        icon="crosshairs-gps"
        label="Add current location"
        isLoading={positionRequest.isPending}
        onPress={positionRequest.run}
      />
      {positionRequest.errorMessage ? (
        <Notice tone="error" message={positionRequest.errorMessage} />
      ) : null}
      {isPermissionDenied ? (
        <Notice
          tone="warning"
          message="Allow location to save where you are, then try again."
          actionLabel="Open system settings"
          onAction={() => platform.permissions.openSystemSettings()}
        />
      ) : null}
    </>
  );
};
