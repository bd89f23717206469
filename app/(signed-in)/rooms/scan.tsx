export { ScanInviteScreen as default } from "../../../src/rooms/invite/ScanInviteScreen";
