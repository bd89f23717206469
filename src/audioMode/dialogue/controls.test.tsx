import { screen } from "@testing-library/react-native";
import { sayUtterances, startAudioMode } from "../../../test/audioModeUser";
import { fakeServices } from "../../../test/fakeDevice";
import { fakeMicrophone } from "../../../test/fakeExpoAudio";
import { mockTranslation } from "../../../test/interactions";

const UNKNOWN_COMMAND_HINT = "I don’t know that command. Say “help” to hear what I can do.";

it("lists the commands on “help”", async () => {
  await startAudioMode();

  expect(await sayUtterances("Help!")).toEqual([
    expect.stringMatching(/^You can say: “translate”, “conversation”, “read document”/),
    expect.stringContaining("“exit audio mode”"),
    "What would you like to do?",
  ]);
});

it("explains the current step on “help”, then asks again", async () => {
  await startAudioMode();

  expect(await sayUtterances("translate", "help")).toEqual([
    expect.stringMatching(/^Say the name of a language/),
    expect.stringContaining("“stop”"),
    "Into which language?",
  ]);
});

it.each([[[]], [["translate to German"]]])("exits to Home after %j", async (earlierUtterances) => {
  await startAudioMode();

  const answer = await sayUtterances(...earlierUtterances, "Exit audio mode, please.");

  expect(answer).toEqual(["Audio mode is off. You can turn it on again in Settings."]);
  expect(screen.getByRole("button", { name: "History" })).toBeOnTheScreen();
});

it("speaks the last result again on “repeat”", async () => {
  mockTranslation({ translatedText: "Hola" });
  await startAudioMode();

  expect(await sayUtterances("translate to Spanish", "Hello", "repeat")).toEqual(["Hola"]);
});

it("asks the question again on “repeat”", async () => {
  await startAudioMode();

  expect(await sayUtterances("translate", "repeat")).toEqual(["Into which language?"]);
});

it("says when there is nothing to repeat", async () => {
  await startAudioMode();

  expect(await sayUtterances("repeat")).toEqual(["There is nothing to repeat."]);
});

it("ends a command on “stop”", async () => {
  await startAudioMode();

  expect(await sayUtterances("translate", "stop")).toEqual(["Stopped."]);
});

it.each([
  ["faster", 1, "I’ll speak faster.", 1.25],
  ["slower", 0.6, "I’ll speak more slowly.", 0.5],
  ["faster", 2, "This is as fast as I can speak.", 2],
  ["slower", 0.5, "This is as slowly as I can speak.", 0.5],
])("answers “%s” at the rate %d with “%s”", async (command, speechRate, expectedText, expectedRate) => {
  await startAudioMode({ speechRate });

  const answer = await sayUtterances("translate", command);

  expect(answer).toEqual([expectedText, "Into which language?"]);
  expect(fakeServices.speech.speak).toHaveBeenCalledWith(expectedText, expect.objectContaining({ rate: expectedRate }));
});

it("gives a hint for an unknown command", async () => {
  await startAudioMode();

  expect(await sayUtterances("Read my mind")).toEqual([UNKNOWN_COMMAND_HINT]);
});

it("gives a hint for an unknown answer", async () => {
  await startAudioMode();

  expect(await sayUtterances("translate", "Klingon")).toEqual([
    expect.stringMatching(/^I didn’t understand/),
    "Into which language?",
  ]);
});

it.each([[[]], [["translate"]]])(
  "closes the microphone after %j and two unknown utterances",
  async (earlierUtterances) => {
    await startAudioMode();

    const answer = await sayUtterances(...earlierUtterances, "And now the weather", "Rain in the north");

    expect(answer.at(-1)).toBe("Tap when you are ready.");
    expect(fakeMicrophone.isOpen).toBe(false);
  },
);
