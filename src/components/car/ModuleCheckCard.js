import { useModuleCheck } from "../../hooks/useModuleCheck";
import { formatShare } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { CarActionButton } from "./CarActionButton";

export const ModuleCheckCard = ({ car }) => {
  const check = useModuleCheck(car);
  if (check.isPending) {
    return (
      <Card>
        <AppText variant="strong">
          Reading the battery… {formatShare(check.progress)}
        </AppText>
        <ProgressBar label="Module check" progress={check.progress} />
        <AppText variant="secondary">
          Keep the car stopped and in READY.
        </AppText>
        <Button variant="outline" label="Cancel" onPress={check.cancel} />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="secondary">
        Every trip compares the battery’s modules with each other. You can also
        check them while parked, in under a minute. It works best with the A/C
        on.
      </AppText>
      <CarActionButton
        icon="battery-sync-outline"
        label="Run module check"
        action={check}
      />
    </Card>
  );
};
