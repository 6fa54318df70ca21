import { useFormatter } from "../../hooks/useFormatter";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { AppText } from "../common/AppText";
import { EmptyState } from "../common/EmptyState";
import { ListRow } from "../common/ListRow";
import { CurrentLocationButton } from "./CurrentLocationButton";
import { RegularTripList } from "./RegularTripList";
import { formatRadius } from "./radiusText";

/** `onOpenPlace` receives a place to edit, or the position of a new one. */
export const PlaceList = ({ places, onOpenPlace }) => {
  const formatter = useFormatter();
  const { data: car } = useSelectedCar();

  const addControls = (
    <>
      <CurrentLocationButton onPosition={onOpenPlace} />
      <AppText variant="secondary" isCentered>
        Or open a trip and save its start or end.
      </AppText>
    </>
  );

  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-marker-radius-outline"
        title="No places yet"
        message="Save places like home and work. Feathermile recognizes the trips between them and tells you why one run took more gas than another."
      >
        {addControls}
      </EmptyState>
    );
  }

  return (
    <>
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon="map-marker-outline"
          title={place.name}
          subtitle={`Within ${formatRadius(formatter, place.radiusM)}`}
          onPress={() => onOpenPlace(place)}
        />
      ))}
      {addControls}
      {car ? <RegularTripList car={car} /> : null}
    </>
  );
};
