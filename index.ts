import { microphoneInput } from "./src/audioMode/microphoneInput";
import { deviceServices } from "./src/services/deviceServices";
import { startApp } from "./src/shell/startApp";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

startApp({ ...deviceServices, apiUrl, speechInput: microphoneInput });
