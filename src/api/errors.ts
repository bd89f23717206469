import type { Schemas } from "./types";

/** The server's codes, and the failures in which no answer came from the server. */
export type ErrorCode = Schemas["ErrorCode"] | "offline" | "timeout" | "unexpected_response" | "unknown";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
  }
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  "offline",
  "timeout",
  "unexpected_response",
  "rate_limited",
  "engine_unavailable",
  "service_unavailable",
  "server_error",
];

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : "unknown";
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
