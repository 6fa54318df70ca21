import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { Keyboard } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { Notice } from "./Notice";
import { SheetModal } from "./SheetModal";

/**
 * A sheet around the fields of `form` (from useSchemaForm), open while it is
 * mounted. It calls `onClose` after `onSubmit(values)` resolves, shows a
 * rejection in place, and asks before it discards typed text. `deletion`, as
 * `{ label, title, message, onDelete }`, adds a delete button with a confirmation.
 */
export const FormModal = ({
  title,
  form,
  submitLabel = "Save",
  onSubmit,
  onClose,
  deletion,
  children,
}) => {
  const [dialogProps, setDialogProps] = useState(null);
  const submission = useAsyncAction(onSubmit, { onSuccess: onClose });
  const { isDirty } = form.formState;

  const openDialog = (props) => {
    Keyboard.dismiss();
    setDialogProps(props);
  };

  const handleDismiss = () => {
    if (submission.isPending) return;
    if (dialogProps) {
      setDialogProps(null);
    } else if (isDirty) {
      openDialog({
        title: "Discard your changes?",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        onConfirm: onClose,
      });
    } else {
      onClose();
    }
  };

  const handleDelete = () =>
    openDialog({
      title: deletion.title,
      message: deletion.message,
      confirmLabel: "Delete",
      onConfirm: async () => {
        await deletion.onDelete();
        onClose();
      },
    });

  const footer = (
    <>
      {submission.errorMessage ? (
        <Notice tone="error" message={submission.errorMessage} />
      ) : null}
      <Button
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={form.handleSubmit(submission.run)}
      />
      {deletion ? (
        <Button
          variant="plain"
          tone="error"
          label={deletion.label}
          onPress={handleDelete}
        />
      ) : null}
    </>
  );

  return (
    <SheetModal
      title={title}
      onClose={handleDismiss}
      footer={footer}
      overlay={
        dialogProps && (
          <ConfirmDialog
            {...dialogProps}
            onClose={() => setDialogProps(null)}
          />
        )
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </SheetModal>
  );
};
