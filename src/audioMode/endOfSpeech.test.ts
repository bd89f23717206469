import { getTurnStatus, SILENCE_TIMEOUT_MS, TURN_LIMITS } from "./endOfSpeech";

const INTERVAL_MS = 100;
const DECIBELS = { digitalSilence: -160, quiet: -60, noise: -32, softSpeech: -42, speech: -15 };

function buildReadings(...segments) {
  return segments
    .flatMap(([sound, durationMs]) => Array(durationMs / INTERVAL_MS).fill(DECIBELS[sound]))
    .map((decibels, index) => ({ decibels, durationMs: (index + 1) * INTERVAL_MS }));
}

it.each(["quiet", "noise"])("ends a command after a second of %s", (background) => {
  const readings = buildReadings([background, 500], ["speech", 600], [background, 1000]);

  expect(getTurnStatus(readings, "command")).toBe("ended");
});

it("ends a command that began with the first reading", () => {
  expect(getTurnStatus(buildReadings(["speech", 600], ["quiet", 1000]), "command")).toBe("ended");
});

it("lets dictation pause for longer than a command", () => {
  expect(getTurnStatus(buildReadings(["speech", 600], ["quiet", 1500]), "dictation")).toBe("open");
});

it("stays open when the speaker lowers their voice", () => {
  expect(getTurnStatus(buildReadings(["quiet", 500], ["speech", 600], ["softSpeech", 3000]), "dictation")).toBe("open");
});

it("does not take a knock for speech", () => {
  expect(getTurnStatus(buildReadings(["quiet", 500], ["speech", 100], ["quiet", 2000]), "command")).toBe("open");
});

it("does not take a starting recorder's digital silence for the noise level", () => {
  const readings = buildReadings(["digitalSilence", 800], ["speech", 600], ["noise", 1000]);

  expect(getTurnStatus(readings, "command")).toBe("ended");
});

it("reports silence when nothing is said", () => {
  expect(getTurnStatus(buildReadings(["quiet", SILENCE_TIMEOUT_MS]), "command")).toBe("silent");
});

it("ends at the time limit in steady noise", () => {
  expect(getTurnStatus(buildReadings(["noise", TURN_LIMITS.command.maxDurationMs]), "command")).toBe("ended");
});
