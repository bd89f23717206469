export { InviteLinkScreen as default } from "../../src/rooms/invite/InviteLinkScreen";
