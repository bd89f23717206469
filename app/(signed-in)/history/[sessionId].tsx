export { SessionScreen as default } from "../../../src/history/SessionScreen";
