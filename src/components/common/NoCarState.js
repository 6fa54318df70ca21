import { useNavigation } from "@react-navigation/native";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** An EmptyState that leads to pairing, or to the adapter guide. */
export const NoCarState = (stateProps) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...stateProps}
      actionLabel="Connect adapter"
      onAction={() => navigation.navigate("Pairing")}
    >
      <Button
        variant="outline"
        label="No adapter yet?"
        onPress={() => navigation.navigate("AdapterGuide")}
      />
    </EmptyState>
  );
};
