import type { Schemas } from "../api/types";

export type Session = Schemas["Session"];
export type SessionDetail = Schemas["SessionDetail"];
export type SessionPage = Schemas["PaginatedSessionList"];
