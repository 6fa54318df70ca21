import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { getTripBatteryReading } from "../database/batteryReadingRepository";
import { loadMonthReport, loadTripPage } from "../services/trips/monthlyTotals";
import { loadTripDetail } from "../services/trips/tripDetail";
import { useDataQuery } from "./useDataQuery";

const selectMonths = ({ pages }) => pages.flatMap((page) => page.months);

/** Returns a paged query of the car's months with their trips, latest first. */
export const useTripMonths = (carId) => {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ["tripMonths", carId],
    queryFn: ({ pageParam: firstMonth }) =>
      loadTripPage(database, { carId, firstMonth }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextPageMonth,
    select: selectMonths,
  });
};

export const useMonthReport = ({ carId, monthStart }) =>
  useDataQuery(
    ["monthReport", carId, monthStart],
    ({ database }) => loadMonthReport(database, { carId, monthStart }),
    // Keeps the scroll position and the chart selection while another month loads.
    { placeholderData: keepPreviousData },
  );

export const useTripDetail = (tripId) =>
  useDataQuery(["tripDetail", tripId], ({ database }) =>
    loadTripDetail(database, tripId),
  );

export const useTripBatteryReading = (tripId) =>
  useDataQuery(["tripBatteryReading", tripId], ({ database }) =>
    getTripBatteryReading(database, tripId),
  );
