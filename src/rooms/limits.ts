export const MAX_ROOM_NAME_LENGTH = 60;
export const MAX_ROOM_MEMBERS = 50;
