import { useState } from "react";
import { useDataMutation } from "../../hooks/useDataMutation";
import { deleteAllData } from "../../services/backup/dataReplacement";
import { ConfirmModal } from "../common/ConfirmModal";
import { LabeledInput } from "../common/LabeledInput";

const CONFIRMATION_TEXT = "DELETE";

export const DeleteAllModal = ({ onClose }) => {
  const [typedText, setTypedText] = useState("");
  const deletion = useDataMutation(deleteAllData, {
    successMessage: "All data deleted",
  });

  return (
    <ConfirmModal
      title="Delete all data?"
      message="This erases every car, trip, place, expense and setting from this phone, and forgets your adapter. Only a backup file can bring your data back."
      confirmLabel="Delete everything"
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_TEXT}
      onConfirm={deletion.mutateAsync}
      onClose={onClose}
    >
      <LabeledInput
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmModal>
  );
};
