import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import {
  EVICTABLE_QUERY_OPTIONS,
  MAX_PERSISTED_BYTES,
  PERSISTED_QUERY_OPTIONS,
  queryClient,
  queryPersistence,
} from "./queryClient";

/** 40% of the limit, at three bytes a character. */
const LARGE_TEXT = "ก".repeat((0.4 * MAX_PERSISTED_BYTES) / 3);

beforeEach(async () => {
  queryClient.setQueryDefaults(["list"], PERSISTED_QUERY_OPTIONS);
  queryClient.setQueryDefaults(["item"], EVICTABLE_QUERY_OPTIONS);
  queryClient.setQueryData(["list"], [], { updatedAt: 1 });
  for (const updatedAt of [2, 3, 4]) queryClient.setQueryData(["item", updatedAt], LARGE_TEXT, { updatedAt });
  await persistQueryClientSave(queryPersistence);
});

it("stores at most MAX_PERSISTED_BYTES", async () => {
  const storedValue = await AsyncStorage.getItem("tolka.queries");

  expect(new Blob([storedValue]).size).toBeLessThan(MAX_PERSISTED_BYTES);
});

it("evicts the least recently updated evictable query", async () => {
  queryClient.clear();

  await persistQueryClientRestore(queryPersistence);

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([["list"], ["item", 4], ["item", 3]]);
});
