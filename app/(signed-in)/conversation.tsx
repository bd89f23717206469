export { ConversationScreen as default } from "../../src/conversation/ConversationScreen";
