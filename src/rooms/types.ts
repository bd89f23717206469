import type { Schemas } from "../api/types";

export type Room = Schemas["Room"];
export type RoomPosition = Schemas["RoomPosition"];
export type Member = Schemas["Member"];
export type Message = Schemas["Message"];
export type MessagePage = Schemas["MessagePage"];

export type RoomIdPredicate = (roomId: string) => boolean;
