export { RoomListScreen as default } from "../../../src/rooms/list/RoomListScreen";
