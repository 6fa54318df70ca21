import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

/** Runs `readData(services)` as a query that is refetched after every write. */
export const useDataQuery = (queryKey, readData, options) => {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => readData(services), ...options });
};
