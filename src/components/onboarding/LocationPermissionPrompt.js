import { usePermission } from "../../hooks/usePermission";
import { PermissionRow } from "./PermissionRow";

/** The way to grant the location permission. Empty once it is granted. */
export const LocationPermissionPrompt = () => {
  const { status } = usePermission("location");
  return status === null || status === "granted" ? null : (
    <PermissionRow name="location" />
  );
};
