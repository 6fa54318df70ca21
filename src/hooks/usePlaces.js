import { listPlaces } from "../database/placeRepository";
import { listDrivenRoutes } from "../database/routeRepository";
import { useDataQuery } from "./useDataQuery";

export const usePlaces = () =>
  useDataQuery(["places"], ({ database }) => listPlaces(database));

export const useDrivenRoutes = (carId) =>
  useDataQuery(["drivenRoutes", carId], ({ database }) =>
    listDrivenRoutes(database, carId),
  );
