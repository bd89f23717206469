export { CreateRoomScreen as default } from "../../../src/rooms/list/CreateRoomScreen";
