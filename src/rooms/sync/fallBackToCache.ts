import { isTransientError } from "../../api/errors";

/** Returns `cachedData` if there is any and `error` means that the server is unreachable. Otherwise throws `error`. */
export function fallBackToCache<Data>(error: unknown, cachedData: Data | undefined): Data {
  if (cachedData === undefined || !isTransientError(error)) throw error;
  return cachedData;
}
