import { useNavigation } from "@react-navigation/native";
import { HABITS } from "../../constants/habits";
import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";

/** The three habit scores of `trip`. Each tile opens its details page. */
export const HabitTiles = ({ trip }) => {
  const navigation = useNavigation();
  return (
    <Row alignItems="stretch">
      {HABITS.map(({ key, scoreField, name, icon, tone }) => (
        <IconTile
          key={key}
          icon={icon}
          tone={tone}
          label={name}
          value={String(trip[scoreField] ?? "Not rated")}
          valueVariant={trip[scoreField] === null ? "strong" : "value"}
          onPress={() =>
            navigation.navigate("TripHabit", { tripId: trip.id, habitKey: key })
          }
        />
      ))}
    </Row>
  );
};
