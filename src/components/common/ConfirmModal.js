import { useRef } from "react";
import { ConfirmDialog } from "./ConfirmDialog";
import { ModalLayer } from "./ModalLayer";

/** A ConfirmDialog in its own modal, open while it is mounted. */
export const ConfirmModal = ({ onConfirm, onClose, ...dialogProps }) => {
  const isConfirming = useRef(false);

  const handleConfirm = async () => {
    isConfirming.current = true;
    try {
      await onConfirm();
    } finally {
      isConfirming.current = false;
    }
  };

  const handleBackButton = () => {
    if (!isConfirming.current) onClose();
  };

  return (
    <ModalLayer onDismiss={handleBackButton}>
      <ConfirmDialog
        {...dialogProps}
        onConfirm={handleConfirm}
        onClose={onClose}
      />
    </ModalLayer>
  );
};
