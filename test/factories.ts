import type { Profile, Utterance } from "../src/api/types";

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: "user-sanne",
    email: "sanne@example.com",
    displayName: "Sanne",
    homeLanguage: "en",
    audioMode: false,
    speechRate: 1,
    voiceId: "",
    createdAt: "2027-01-04T09:00:00Z",
    ...overrides,
  };
}

export function buildUtterance(overrides: Partial<Utterance> = {}): Utterance {
  return {
    id: crypto.randomUUID(),
    sessionId: "session-1",
    speaker: "single",
    sourceText: "Where is the station?",
    sourceLang: "en",
    translatedText: "¿Dónde está la estación?",
    targetLang: "es",
    idiomNote: null,
    createdAt: "2027-01-04T09:00:00Z",
    ...overrides,
  };
}
