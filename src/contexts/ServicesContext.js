import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";

const ServicesContext = createContext(null);

// Queries read the local database: they run offline, and only a write makes them stale.
const LOCAL_OPTIONS = { networkMode: "always", retry: false, gcTime: Infinity };

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { ...LOCAL_OPTIONS, staleTime: Infinity },
      mutations: LOCAL_OPTIONS,
    },
  });

export const ServicesProvider = ({ services, children }) => {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.refreshStore.subscribe(() => {
        queryClient.removeQueries({
          predicate: (query) => query.getObserversCount() === 0,
        });
        queryClient.invalidateQueries();
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};

export const useServices = () => useContext(ServicesContext);
