import {
  getSpeechLanguage,
  prolongSpeech,
  sayUtterances,
  startAudioMode,
  tapScreen,
} from "../../../test/audioModeUser";
import { buildVoice, fakeDevice } from "../../../test/fakeDevice";
import { FakeRoomServer } from "../../../test/fakeRoomServer";
import { buildMessage, buildMessages, FAILED_TRANSLATION } from "../../../test/roomFactories";

const REPLY_QUESTION = "Would you like to reply in Family?";

async function startAudioModeWithMessages(messages) {
  const server = new FakeRoomServer(messages);
  await startAudioMode();
  return server;
}

it("reads the room, the sender, the text and the note", async () => {
  const server = await startAudioModeWithMessages([buildMessage(1, { idiomNote: "A saying." })]);

  expect(await sayUtterances("Read new messages")).toEqual([
    "In Family.",
    "Kasia says",
    "Message 1",
    "A saying.",
    REPLY_QUESTION,
  ]);
  expect(server.lastReadSequence).toBe(1);
});

it("says when there is nothing new", async () => {
  await startAudioModeWithMessages([]);

  expect(await sayUtterances("read new messages")).toEqual(["No new messages."]);
});

it.each(["stop", "next"])("leaves an interrupted message unread after “%s”", async (utterance) => {
  const server = await startAudioModeWithMessages(buildMessages(3));
  prolongSpeech("Message 2");
  await sayUtterances("read new messages");

  await tapScreen();
  await sayUtterances(utterance);

  expect(server.lastReadSequence).toBe(1);
});

it("reads past the first page of unread messages", async () => {
  const server = await startAudioModeWithMessages(buildMessages(3));
  server.pageSize = 2;

  const speech = await sayUtterances("read new messages");

  expect(speech.filter((text) => text.startsWith("Message"))).toEqual(["Message 1", "Message 2", "Message 3"]);
});

it("reads an untranslated message in its own language, and says so", async () => {
  await startAudioModeWithMessages([buildMessage(1, FAILED_TRANSLATION)]);

  expect(await sayUtterances("read new messages")).toContain(
    "This message is not translated yet. Here is the original.",
  );
  expect(getSpeechLanguage("Wiadomość 1")).toBe("pl");
});

it("continues on a tap after a message that it has no voice for", async () => {
  fakeDevice.voices = [buildVoice("en")];
  await startAudioModeWithMessages([buildMessage(1, FAILED_TRANSLATION), buildMessage(2)]);
  await sayUtterances("read new messages");

  expect(await tapScreen()).toEqual(["Kasia says", "Message 2", REPLY_QUESTION]);
});

it("goes on to a reply", async () => {
  await startAudioModeWithMessages(buildMessages(1));

  expect(await sayUtterances("read new messages", "reply")).toEqual(["What is your message to Family?"]);
});
