import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type DehydratedState, QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

/** Android writes an AsyncStorage value of over 2 MB without an error, but cannot read it back. */
export const MAX_PERSISTED_BYTES = 1_500_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // With the default network mode an offline request pauses behind a spinner instead of reporting "You are offline".
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

/** Spread into a query's options to keep its data on the device, with no expiry. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/** The same for data that is left out, least recently updated first, when the cache exceeds MAX_PERSISTED_BYTES. */
export const EVICTABLE_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true, isEvictable: true } };

export const queryPersistence: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "tolka.queries",
    serialize: serializeWithinLimit,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  dehydrateOptions: {
    // The default keeps only successful queries, which would drop cached data after one failed offline refetch.
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

function serializeWithinLimit({ clientState, ...client }: PersistedClient): string {
  const queries: DehydratedState["queries"] = [];
  let byteCount = 0;
  for (const query of sortByPriority(clientState.queries)) {
    byteCount += new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > MAX_PERSISTED_BYTES) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

function sortByPriority(queries: DehydratedState["queries"]): DehydratedState["queries"] {
  const newestFirst = [...queries].sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return [
    ...newestFirst.filter((query) => !query.meta?.isEvictable),
    ...newestFirst.filter((query) => query.meta?.isEvictable),
  ];
}
