import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

/** Runs the async `action` on the car, and shows its error and the `blocker` that disables it. */
export const CarActionButton = ({ icon, label, action }) => (
  <>
    {action.errorMessage ? (
      <Notice tone="error" message={action.errorMessage} />
    ) : null}
    <Button
      icon={icon}
      label={label}
      isLoading={action.isPending}
      isDisabled={action.blocker !== null}
      onPress={action.run}
    />
    {action.blocker ? (
      <AppText variant="secondary" isCentered>
        {action.blocker}
      </AppText>
    ) : null}
  </>
);
