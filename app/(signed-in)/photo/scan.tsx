export { ScanScreen as default } from "../../../src/photo/ScanScreen";
