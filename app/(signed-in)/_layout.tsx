export { SignedInLayout as default } from "../../src/shell/SignedInLayout";
