import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useDataQuery } from "./useDataQuery";

const IS_ONLINE_QUERY_KEY = ["isOnline"];

/**
 * Returns `{ maps, isAwaitingNetwork }`. `maps` is `platform.maps` while the
 * phone is online, else null. `isAwaitingNetwork` is true when only the
 * connection is missing, and not the Maps key.
 */
export const useOnlineMaps = () => {
  const { maps, network } = useServices().platform;
  const queryClient = useQueryClient();
  const { data: isOnline } = useDataQuery(
    IS_ONLINE_QUERY_KEY,
    () => network.isOnline(),
    // The subscription below runs only while a map is mounted.
    { refetchOnMount: "always" },
  );

  useEffect(
    () =>
      network.subscribe((isNowOnline) =>
        queryClient.setQueryData(IS_ONLINE_QUERY_KEY, isNowOnline),
      ),
    [network, queryClient],
  );

  return {
    maps: isOnline ? maps : null,
    isAwaitingNetwork: maps !== null && isOnline === false,
  };
};
