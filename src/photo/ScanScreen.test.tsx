import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { pressButton } from "../../test/interactions";
import { mockEndpoint, respondWithError, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { buildBlock, buildScan } from "../../test/photoFactories";
import { renderSignedInApp } from "../../test/renderApp";
import { useScreenReader } from "../audio/screenReader";

const MENU_TEXTS = ["Today’s menu", "Onion soup €9", "Apple tart €8"];
const PARTIAL_BLOCKS = buildScan().blocks.map((block, index) => (index === 0 ? block : { ...block, translated: null }));
const LETTER = Array.from({ length: 200 }, (_, index) => `This is sentence ${index} of a letter.`).join(" ");

async function takePhoto(respond) {
  const uploads = mockEndpoint("post", "/scans", respond);
  await renderSignedInApp("/photo");
  await pressButton("Take photo");
  return uploads;
}

function openScan(overrides) {
  return takePhoto(respondWithJson(buildScan(overrides)));
}

/** The next utterance starts and does not end. */
function holdNextUtterance() {
  fakeServices.speech.speak.mockImplementationOnce((text, options) => {
    fakeDevice.spokenTexts.push(text);
    options.onStart();
  });
}

function expectSpokenTexts(texts) {
  return waitFor(() => expect(fakeDevice.spokenTexts).toEqual(texts));
}

describe("Read aloud", () => {
  it("reads an idiom note after its block", async () => {
    await openScan({ blocks: [buildBlock({ idiomNote: "An idiom." }), buildBlock({ translated: "Soup" })] });

    await pressButton("Read aloud");

    await expectSpokenTexts(["Today’s menu", "An idiom.", "Soup"]);
  });

  it("reads a 6,000-character letter to its end", async () => {
    await openScan({ blocks: [buildBlock({ translated: LETTER, lineCount: 80 })] });

    await pressButton("Read aloud");

    await waitFor(() => expect(fakeDevice.spokenTexts.join("")).toBe(LETTER));
  });

  it("begins with the first translated block and waits for the rest", async () => {
    const partialScan = buildScan({ status: "translating", blocks: PARTIAL_BLOCKS });
    mockEndpoint("get", "/scans/scan-1", respondWithJson(partialScan));
    await openScan(partialScan);
    await pressButton("Read aloud");
    await expectSpokenTexts(["Today’s menu"]);

    mockEndpoint("get", "/scans/scan-1", respondWithJson(buildScan()));

    await expectSpokenTexts(MENU_TEXTS);
  });

  it.each([
    [["Pause"], []],
    [["Pause", "Continue"], MENU_TEXTS.slice(1)],
    [["Next"], MENU_TEXTS.slice(2)],
    [["Previous"], MENU_TEXTS],
  ])("after %j during the second block, reads %j", async (buttonNames, expectedTexts) => {
    await openScan();
    for (const name of ["Read aloud", "Next"]) {
      holdNextUtterance();
      await pressButton(name);
    }

    for (const name of buttonNames) await pressButton(name);

    await expectSpokenTexts([...MENU_TEXTS.slice(0, 2), ...expectedTexts]);
  });

  it("stops on leaving the screen", async () => {
    await openScan();
    holdNextUtterance();
    await pressButton("Read aloud");

    await pressButton("Back");

    expect(fakeServices.speech.stop).toHaveBeenCalled();
    expect(fakeDevice.spokenTexts).toEqual(["Today’s menu"]);
  });

  it("reads only the pressed row of the Text view", async () => {
    await openScan();
    fireEvent.press(await screen.findByRole("tab", { name: "Text" }));

    await pressButton("Onion soup €9");

    await screen.findByRole("button", { name: "Read aloud" });
    expect(fakeDevice.spokenTexts).toEqual(["Onion soup €9"]);
  });
});

it("shows the Text view under a screen reader", async () => {
  await openScan();

  act(() => useScreenReader.setState({ isEnabled: true }));

  expect(await screen.findByRole("tab", { name: "Text" })).toBeSelected();
});

it("shares the whole translation", async () => {
  await openScan();

  await pressButton("Share");

  expect(fakeServices.system.shareText).toHaveBeenCalledWith(MENU_TEXTS.join("\n"));
});

it("announces that a dark photo has no text", async () => {
  await openScan({ status: "no_text", blocks: [], isDark: true });

  await screen.findByRole("button", { name: "New photo" });
  expect(fakeDevice.announcements).toEqual([
    "No text found, try again closer",
    "The photo is very dark. Turn the light on.",
  ]);
});

it("asks for the language when detection is uncertain", async () => {
  const requests = mockEndpoint("post", "/scans/scan-1/language", respondWithJson(buildScan()));
  await openScan({ status: "language_uncertain", sourceLang: null, blocks: [buildBlock({ translated: null })] });

  await pressButton(/Français/);

  expect(await screen.findByText("French to English")).toBeOnTheScreen();
  expect(requests).toEqual([{ sourceLang: "fr" }]);
});

it("repeats the same upload on Retry", async () => {
  const failedUploads = await takePhoto(respondWithNetworkError());
  await screen.findByText("You are offline");
  const uploads = mockEndpoint("post", "/scans", respondWithJson(buildScan()));

  await pressButton("Retry");

  await screen.findByText("French to English");
  expect(uploads).toEqual(failedUploads);
});

it("continues a partly translated scan on Retry", async () => {
  mockEndpoint("post", "/scans/scan-1/retry", respondWithJson(buildScan()));
  await openScan({ status: "failed", errorCode: "engine_unavailable", blocks: PARTIAL_BLOCKS });
  fireEvent.press(await screen.findByRole("tab", { name: "Text" }));

  await pressButton("Retry");

  expect(await screen.findByText("Apple tart €8")).toBeOnTheScreen();
});

it("offers a new photo in place of Retry for a damaged picture", async () => {
  await takePhoto(respondWithError("image_unreadable", 422));

  expect(await screen.findByRole("button", { name: "New photo" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

it("opens the camera for a link to the result screen", async () => {
  await renderSignedInApp("/photo/scan");

  expect(await screen.findByRole("button", { name: "Take photo", disabled: false })).toBeOnTheScreen();
});
