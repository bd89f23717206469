export { StartScreen as default } from "../../src/home/StartScreen";
