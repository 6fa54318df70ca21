import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { listExpensePage } from "../database/expenseRepository";

const PAGE_SIZE = 30;

/** Returns a paged query of the car's expenses in `category`, or in all when it is null. */
export const useExpenses = (carId, category) => {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ["expenses", carId, category],
    queryFn: ({ pageParam: offset }) =>
      listExpensePage(database, { carId, category, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    // Keeps the scroll position while another category loads.
    placeholderData: keepPreviousData,
  });
};
