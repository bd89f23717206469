import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { type PersistQueryClientOptions, removeOldestQuery } from "@tanstack/react-query-persist-client";

export const queryClient = new QueryClient({
  defaultOptions: {
    // With the default network mode an offline request pauses behind a spinner instead of reporting "You are offline".
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

/** Spread into a query's options to keep its data on the device, with no expiry. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export const queryPersistence: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "tolka.queries", retry: removeOldestQuery }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  dehydrateOptions: {
    // The default keeps only successful queries, which would drop cached data after one failed offline refetch.
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
