import { listCars } from "../database/carRepository";
import { useDataQuery } from "./useDataQuery";
import { usePreference } from "./usePreference";

export const useCars = (options) =>
  useDataQuery(["cars"], ({ database }) => listCars(database), options);

/** Returns a query whose data is the selected car, else the first car, else null. */
export const useSelectedCar = () => {
  const selectedCarId = usePreference("selectedCarId");
  return useCars({
    select: (cars) =>
      cars.find((car) => car.id === selectedCarId) ?? cars[0] ?? null,
  });
};

/** Returns a query whose data is the car `carId`, or null. */
export const useCar = (carId) =>
  useCars({ select: (cars) => cars.find((car) => car.id === carId) ?? null });
