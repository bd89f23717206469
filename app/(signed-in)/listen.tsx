export { ListenScreen as default } from "../../src/listen/ListenScreen";
