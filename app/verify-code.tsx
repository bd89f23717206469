export { VerifyCodeScreen as default } from "../src/auth/VerifyCodeScreen";
