export { JoinRoomScreen as default } from "../../../src/rooms/invite/JoinRoomScreen";
