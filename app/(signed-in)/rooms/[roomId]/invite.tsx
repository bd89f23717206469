export { InviteScreen as default } from "../../../../src/rooms/invite/InviteScreen";
