import { formatCount } from "../../utils/numberFormat";
import { Notice } from "../common/Notice";

/** States what is missing from the recording of `trip`. Empty for a complete one. */
export const RecordingNotices = ({ trip }) => (
  <>
    {trip.state === "interrupted" ? (
      <Notice
        tone="warning"
        title="Recording was interrupted"
        message="The app closed during this trip. Everything up to that moment was saved."
      />
    ) : null}
    {trip.gapCount > 0 ? (
      <Notice
        tone="warning"
        icon="bluetooth-off"
        title={`${formatCount(trip.gapCount, "gap")} in the recording`}
        message="The adapter stopped answering for a while. Distance and gas leave that part out."
      />
    ) : null}
    {trip.fuelGal === null ? (
      <Notice message="The car didn’t report its fuel use on this trip, so there is no economy or cost." />
    ) : null}
  </>
);
