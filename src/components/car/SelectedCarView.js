import { Fragment } from "react";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { NoCarState } from "../common/NoCarState";
import { QueryView } from "../common/QueryView";

/** Shows `children(car)` for the selected car, with fresh state for each car. */
export const SelectedCarView = ({ children }) => (
  <QueryView query={useSelectedCar()}>
    {(car) =>
      car ? (
        <Fragment key={car.id}>{children(car)}</Fragment>
      ) : (
        <NoCarState
          icon="car-hatchback"
          title="No car yet"
          message="Connect your adapter to follow the hybrid battery, read trouble codes and plan services."
        />
      )
    }
  </QueryView>
);
