export const API_PORT = 8000;
export const BUNDLER_PORT = 8081;

/** The browser tests store their own server's address under this localStorage key. */
export const API_URL_STORAGE_KEY = "dev.apiUrl";

export const TYPED_UTTERANCE_LABEL = "Type what you would say";

/** The browser tests dispatch this window event to play audio into the microphone faster than real time. */
export const PCM_BUFFER_EVENT = "dev.pcmBuffer";
