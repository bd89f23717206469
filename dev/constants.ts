export const API_PORT = 8000;
export const BUNDLER_PORT = 8081;

/** The browser tests store their own server's address under this localStorage key. */
export const API_URL_STORAGE_KEY = "dev.apiUrl";
/** The browser tests store the text size setting under this localStorage key: 2 means 200%. */
export const FONT_SCALE_STORAGE_KEY = "dev.fontScale";

export const TYPED_UTTERANCE_LABEL = "Type what you would say";

/** The browser tests dispatch this window event to play audio into the microphone faster than real time. */
export const PCM_BUFFER_EVENT = "dev.pcmBuffer";
