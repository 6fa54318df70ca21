import { useState } from "react";
import { IconButton } from "../common/IconButton";
import { DeleteTripModal } from "./DeleteTripModal";
import { RenameTripModal } from "./RenameTripModal";

/** The rename and delete buttons of Trip detail, with their modals. */
export const TripActions = ({ trip }) => {
  const [action, setAction] = useState(null);
  const closeModal = () => setAction(null);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Rename trip"
        onPress={() => setAction("rename")}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label="Delete trip"
        onPress={() => setAction("delete")}
      />
      {action === "rename" ? (
        <RenameTripModal trip={trip} onClose={closeModal} />
      ) : null}
      {action === "delete" ? (
        <DeleteTripModal trip={trip} onClose={closeModal} />
      ) : null}
    </>
  );
};
