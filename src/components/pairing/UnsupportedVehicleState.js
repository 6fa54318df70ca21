import { useNavigation } from "@react-navigation/native";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

const REASON_TEXTS = {
  plugIn: "This car is a plug-in hybrid.",
  otherMake: "This car isn’t a Toyota or a Lexus.",
  notHybrid: "This car isn’t a full hybrid.",
};

export const UnsupportedVehicleState = ({ reason, onRetry }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-off"
      tone="error"
      title="Unsupported vehicle"
      message={`${REASON_TEXTS[reason]} Feathermile works with Toyota and Lexus full hybrids only, so nothing was saved.`}
      actionLabel="See compatible cars"
      onAction={() => navigation.navigate("CompatibleCars")}
    >
      <Button variant="outline" label="Try another car" onPress={onRetry} />
      <Button
        variant="plain"
        label="Got it wrong? Send feedback"
        onPress={() => navigation.navigate("Feedback")}
      />
    </EmptyState>
  );
};
