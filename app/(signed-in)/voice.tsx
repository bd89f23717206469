export { VoiceScreen as default } from "../../src/voice/VoiceScreen";
