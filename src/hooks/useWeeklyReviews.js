import { useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { listWeeklyReviews } from "../database/weeklyReviewRepository";
import {
  getReviewDetails,
  getReviewOverview,
} from "../services/review/reviewQueries";
import { saveReferenceMpg } from "../services/trips/baseline";
import { useDataMutation } from "./useDataMutation";
import { useDataQuery } from "./useDataQuery";

const HISTORY_PAGE_SIZE = 26;

export const useReviewOverview = (carId) =>
  useDataQuery(["reviewOverview", carId], (services) =>
    getReviewOverview(services, carId),
  );

export const useReviewDetails = (week) =>
  useDataQuery(["reviewDetails", week], ({ database }) =>
    getReviewDetails(database, week),
  );

/** Returns an infinite query whose data is the loaded reviews of `carId`, newest first. */
export const useReviewHistory = (carId) => {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ["reviewHistory", carId],
    queryFn: ({ pageParam }) =>
      listWeeklyReviews(database, {
        carId,
        beforeWeekStart: pageParam,
        limit: HISTORY_PAGE_SIZE,
      }),
    initialPageParam: null,
    getNextPageParam: (page) =>
      page.length === HISTORY_PAGE_SIZE ? page.at(-1).weekStart : null,
    select: ({ pages }) => pages.flat(),
  });
};

export const useSaveReferenceMpg = (car) =>
  useDataMutation(({ database }, { referenceMpg }) =>
    saveReferenceMpg(database, car, referenceMpg),
  );
