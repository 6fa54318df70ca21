import { useNavigation } from "@react-navigation/native";
import { useDataMutation } from "../../hooks/useDataMutation";
import { removeTrip } from "../../services/trips/tripEditing";
import { ConfirmModal } from "../common/ConfirmModal";

/** Deletes `trip` after confirmation, and leaves its screen. */
export const DeleteTripModal = ({ trip, onClose }) => {
  const navigation = useNavigation();
  const removal = useDataMutation(removeTrip, {
    successMessage: "Trip deleted",
  });

  const handleConfirm = async () => {
    await removal.mutateAsync(trip);
    navigation.goBack();
  };

  return (
    <ConfirmModal
      title="Delete this trip?"
      message="It also comes out of your monthly totals and weekly review. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};
