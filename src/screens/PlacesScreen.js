import { useState } from "react";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { PlaceFormModal } from "../components/places/PlaceFormModal";
import { PlaceList } from "../components/places/PlaceList";
import { usePlaces } from "../hooks/usePlaces";

export const PlacesScreen = () => {
  const placesQuery = usePlaces();
  const [editedPlace, setEditedPlace] = useState(null);

  return (
    <StackScreen title="Places">
      <QueryView query={placesQuery}>
        {(places) => <PlaceList places={places} onOpenPlace={setEditedPlace} />}
      </QueryView>
      {editedPlace ? (
        <PlaceFormModal
          place={editedPlace}
          onClose={() => setEditedPlace(null)}
        />
      ) : null}
    </StackScreen>
  );
};
