import { Camera } from "expo-camera";
import { prolongSpeech, sayUtterances, startAudioMode, tapScreen, waitForSpeech } from "../../../test/audioModeUser";
import { fakeDevice, fakeServices } from "../../../test/fakeDevice";
import { fakeCamera, takeFakePicture } from "../../../test/fakeExpoCamera";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../../test/mockServer";
import { buildBlock, buildScan } from "../../../test/photoFactories";

const BLOCKS = [
  buildBlock({ translated: "Dear Sanne," }),
  buildBlock({ translated: "Good luck.", idiomNote: "A saying." }),
];
const NEXT_PAGE_QUESTION = "That is the end of the page. Is there another page?";
const PAGE_SPEECH = ["Dear Sanne,", "Good luck.", "A saying.", NEXT_PAGE_QUESTION];
const INSTRUCTION = expect.stringMatching(/^Lay the phone on the middle of the page/);

function mockScan(overrides, method = "post", path = "/scans") {
  return mockEndpoint(method, path, respondWithJson(buildScan({ blocks: BLOCKS, ...overrides })));
}

async function capturePage() {
  await sayUtterances("Read the document, please.");
  return tapScreen();
}

beforeEach(async () => {
  mockScan();
  await startAudioMode();
});

it("explains how to hold the phone", async () => {
  expect(await sayUtterances("read document")).toEqual([INSTRUCTION]);
});

it("reads the page after a tap", async () => {
  expect(await capturePage()).toEqual(PAGE_SPEECH);
});

it("takes the picture after a countdown", async () => {
  await sayUtterances("read document");

  await waitForSpeech(NEXT_PAGE_QUESTION);

  expect(fakeDevice.spokenTexts).toEqual([INSTRUCTION, "Hold still. Three. Two. One.", ...PAGE_SPEECH]);
});

it.each([
  ["next page", [INSTRUCTION]],
  ["repeat", PAGE_SPEECH],
  ["no", ["Finished reading."]],
])("takes “%s” at the end of a page", async (utterance, expectedSpeech) => {
  await capturePage();

  expect(await sayUtterances(utterance)).toEqual(expectedSpeech);
});

it("releases the camera and the picture after a page", async () => {
  await capturePage();

  expect(fakeCamera.props).toBeNull();
  expect(fakeDevice.deletedUris).toContain("file:///picture.jpg");
});

it("turns the torch on when it is dark", async () => {
  mockScan({ isDark: true });

  expect(await capturePage()).toEqual(["It is dark, so I am turning on the light."]);
  expect(fakeCamera.props.enableTorch).toBe(true);
});

it.each([
  [["top"], "Move the phone a little away from you."],
  [["left"], "Move the phone a little to the left."],
  [["left", "right"], "Lift the phone a little higher."],
])("says which way to move when text is cut off at %j", async (cutOffEdges, expectedAdvice) => {
  mockScan({ cutOffEdges });

  expect(await capturePage()).toEqual([`Some text is cut off. ${expectedAdvice}`]);
});

it("reads a page that is still cut off in the third picture, with a warning", async () => {
  mockScan({ cutOffEdges: ["top"] });
  await capturePage();
  await tapScreen();

  expect(await tapScreen()).toEqual([expect.stringMatching(/^Some text may still be missing/), ...PAGE_SPEECH]);
});

it("asks to move closer when there is no text, then suggests the other side", async () => {
  mockScan({ status: "no_text", blocks: [] });

  expect(await capturePage()).toEqual(["No text found, try again closer"]);
  expect(await tapScreen()).toEqual(["No text found, try again closer"]);
  expect(await tapScreen()).toEqual(["I found no text. It may be on the other side of the page."]);
});

it("starts reading before the whole page is translated", async () => {
  mockScan({ status: "translating", blocks: [BLOCKS[0], buildBlock({ translated: null })] });
  mockEndpoint("get", "/scans/:id", () => new Promise(() => {}));
  prolongSpeech("Dear Sanne,");

  expect(await capturePage()).toEqual(["Dear Sanne,"]);
});

it("reads the blocks that are translated later", async () => {
  mockScan({ status: "translating", blocks: [BLOCKS[0], buildBlock({ translated: null })] });
  mockScan({}, "get", "/scans/:id");

  expect(await capturePage()).toEqual(PAGE_SPEECH);
});

it.each([
  ["Italian", "it"],
  ["continue", "fr"],
])("takes “%s” when the page's language is uncertain", async (utterance, sourceLang) => {
  mockScan({ status: "language_uncertain", candidateLangs: ["fr", "it"], blocks: [] });
  const languageRequests = mockScan({}, "post", "/scans/:id/language");
  await capturePage();

  expect(await sayUtterances(utterance)).toEqual(PAGE_SPEECH);
  expect(languageRequests).toEqual([{ sourceLang }]);
});

it.each([
  ["continue", PAGE_SPEECH.slice(1)],
  ["previous", PAGE_SPEECH],
  ["next", [NEXT_PAGE_QUESTION]],
  ["stop", ["Stopped."]],
])("pauses on a tap and takes “%s”", async (utterance, expectedSpeech) => {
  prolongSpeech("Good luck.");
  await capturePage();

  expect(await tapScreen()).toEqual(["“continue” or “stop”?"]);
  expect(await sayUtterances(utterance)).toEqual(expectedSpeech);
});

it("sends the same picture again after a failed upload", async () => {
  mockEndpoint("post", "/scans", respondWithNetworkError());
  const failure = await capturePage();
  mockScan();

  expect([...failure, ...(await tapScreen())]).toEqual(["You are offline", "Tap to try again.", ...PAGE_SPEECH]);
  expect(takeFakePicture).toHaveBeenCalledTimes(1);
});

it("explains the camera dialog before it opens", async () => {
  const explanation = "I need the camera for this. Your phone will now ask for permission. Choose to allow it.";
  fakeCamera.permission = "undetermined";
  prolongSpeech(explanation);

  expect(await sayUtterances("read document")).toEqual([explanation]);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("offers the phone's settings when the camera is denied", async () => {
  fakeCamera.permission = "denied";

  const answer = await sayUtterances("read document");
  await tapScreen();

  expect(answer).toEqual([expect.stringMatching(/^The camera is off for Tolka/)]);
  expect(fakeServices.system.openSettings).toHaveBeenCalledTimes(1);
});

it("says when the camera fails", async () => {
  takeFakePicture.mockRejectedValueOnce(new Error("camera is in use"));

  expect(await capturePage()).toEqual([expect.stringMatching(/^The camera isn’t working/)]);
});
