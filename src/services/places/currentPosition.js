import { UserError } from "../../utils/userError";

/** Returns the phone's `{ lat, lng }`, or null when the location permission is refused. */
export const requestCurrentPosition = async ({ permissions, location }) => {
  if ((await permissions.request("location")) !== "granted") return null;
  try {
    return await location.getCurrentPosition();
  } catch (cause) {
    throw new UserError(
      "Couldn’t find where you are. Check that location is turned on, then try again outdoors.",
      { cause },
    );
  }
};
