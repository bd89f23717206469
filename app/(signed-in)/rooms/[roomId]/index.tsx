export { RoomScreen as default } from "../../../../src/rooms/chat/RoomScreen";
