import type { Member } from "../types";

export type MemberSheetView =
  | { type: "list" | "newOwnerChoice" | "leaveRoom" | "deleteRoom" }
  | { type: "memberOptions" | "removeMember" | "transferOwnership"; member: Member };
