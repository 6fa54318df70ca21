import { useDataMutation } from "../../hooks/useDataMutation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { feedbackFormSchema } from "../../services/feedback/feedbackQueue";
import { FormModal } from "../common/FormModal";
import { TextField } from "../common/TextField";

export const FeedbackModal = ({ onClose }) => {
  const form = useSchemaForm(feedbackFormSchema, { text: "" });
  const submitFeedback = useDataMutation(
    ({ feedback }, { text }) => feedback.submit(text),
    { successMessage: "Thanks for your feedback" },
  );

  return (
    <FormModal
      title="Write feedback"
      submitLabel="Send"
      form={form}
      onSubmit={submitFeedback.mutateAsync}
      onClose={onClose}
    >
      <TextField
        name="text"
        label="Your message"
        hint="We get this text and the app version. Add your email address if you’d like a reply."
        multiline
      />
    </FormModal>
  );
};
