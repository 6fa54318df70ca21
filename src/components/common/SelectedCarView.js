import { Fragment } from "react";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { NoCarState } from "./NoCarState";
import { QueryView } from "./QueryView";

const DEFAULT_FALLBACK = (
  <NoCarState
    icon="car-hatchback"
    title="No car yet"
    message="Connect your adapter to follow the hybrid battery, read trouble codes and plan services."
  />
);

/** Shows `children(car)` for the selected car, with fresh state for each car, or `fallback` without a car. */
export const SelectedCarView = ({ fallback = DEFAULT_FALLBACK, children }) => (
  <QueryView query={useSelectedCar()}>
    {(car) =>
      car ? <Fragment key={car.id}>{children(car)}</Fragment> : fallback
    }
  </QueryView>
);
