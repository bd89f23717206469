import { buildProfile } from "../../test/factories";
import { buildVoice, fakeDevice, fakeServices } from "../../test/fakeDevice";
import { setAudioModeAsync } from "../../test/fakeExpoAudio";
import { saveAccount } from "../api/account";
import { announceText, MAX_ANNOUNCEMENT_AGE_MS, runWithMicrophone, speakText } from "./audioArbiter";
import { SPEECH_START_TIMEOUT_MS } from "./synthesizeSpeech";

const CONTENT = { text: "Es regnet stark.", language: "de" };

/** Resolves once the speech engine has received text that it never finishes. */
function startEndlessSpeech() {
  return new Promise((resolve) => {
    fakeServices.speech.speak.mockImplementationOnce(() => resolve({ outcome }));
    const outcome = speakText(CONTENT);
  });
}

it("speaks the idiom note after the text", async () => {
  await speakText({ ...CONTENT, idiomNote: "Eine Redewendung." });

  expect(fakeDevice.spokenTexts).toEqual(["Es regnet stark.", "Eine Redewendung."]);
});

it("speaks at the profile's rate", async () => {
  await saveAccount("token", buildProfile({ speechRate: 1.5 }));

  await speakText(CONTENT);

  expect(fakeServices.speech.speak).toHaveBeenCalledWith(CONTENT.text, expect.objectContaining({ rate: 1.5 }));
});

it("never uses another language's voice", async () => {
  fakeDevice.voices = [buildVoice("en-US")];

  expect(await speakText(CONTENT)).toBe("no_voice");
  expect(fakeDevice.spokenTexts).toEqual([]);
});

it("fails when the engine never starts", async () => {
  jest.useFakeTimers();
  const { outcome } = await startEndlessSpeech();

  jest.advanceTimersByTime(SPEECH_START_TIMEOUT_MS);

  expect(await outcome).toBe("failed");
});

it("interrupts speech to open the microphone", async () => {
  const { outcome } = await startEndlessSpeech();

  await runWithMicrophone(async () => {});

  expect(await outcome).toBe("interrupted");
});

it("does not speak into an open microphone", async () => {
  await runWithMicrophone(() => speakText(CONTENT));

  expect(fakeDevice.spokenTexts).toEqual([]);
});

it("holds an announcement until the microphone closes", async () => {
  const countWhileOpen = await runWithMicrophone(async () => {
    announceText("New message");
    return fakeDevice.announcements.length;
  });

  expect(countWhileOpen).toBe(0);
  expect(fakeDevice.announcements).toEqual(["New message"]);
});

it("drops an announcement that expired while the microphone was open", async () => {
  jest.useFakeTimers();

  await runWithMicrophone(async () => {
    announceText("New message");
    jest.advanceTimersByTime(MAX_ANNOUNCEMENT_AGE_MS);
  });

  expect(fakeDevice.announcements).toEqual([]);
});

it("leaves the recording mode after a failed capture", async () => {
  await expect(runWithMicrophone(() => Promise.reject(new Error("device busy")))).rejects.toThrow();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});
