import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useDataQuery } from "./useDataQuery";

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

/** Returns a `query` of `{ rows, hasMore }` from `listRows(services, limit)`, and `showMore` to lengthen it. */
export const useGrowingList = (queryKey, listRows) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const query = useDataQuery(
    [...queryKey, rowCount],
    async (services) => {
      const rows = await listRows(services, rowCount + 1);
      return { rows: rows.slice(0, rowCount), hasMore: rows.length > rowCount };
    },
    { placeholderData: keepPreviousData },
  );
  return { query, showMore: () => setRowCount(rowCount + ADDED_ROW_COUNT) };
};
