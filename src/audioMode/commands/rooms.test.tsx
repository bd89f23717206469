import { sayUtterances, startAudioMode } from "../../../test/audioModeUser";
import { FakeRoomServer } from "../../../test/fakeRoomServer";
import { buildMessage, buildMessages, buildRoom, FROM_SANNE } from "../../../test/roomFactories";

const REPLY_QUESTION = "Would you like to reply in Family?";

async function startAudioModeWithTwoRooms(familyMessages) {
  const server = new FakeRoomServer(familyMessages);
  const listFamilyRoom = server.listRooms.bind(server);
  server.listRooms = () => [...listFamilyRoom(), buildRoom({ id: "room-work", name: "Night shift" })];
  await startAudioMode();
}

it("lists the rooms with their unread counts", async () => {
  await startAudioModeWithTwoRooms(buildMessages(2));

  expect(await sayUtterances("Rooms")).toEqual(["1: Family, 2 new messages.", "2: Night shift.", "Which room?"]);
});

it.each(["Family.", "Number one"])("opens a room on “%s”", async (utterance) => {
  await startAudioModeWithTwoRooms(buildMessages(1));

  expect(await sayUtterances("rooms", utterance)).toEqual(["In Family.", "Kasia says", "Message 1", REPLY_QUESTION]);
});

it("reads the latest messages of a room with nothing new", async () => {
  await startAudioModeWithTwoRooms([buildMessage(1, { ...FROM_SANNE, text: "See you" })]);

  expect(await sayUtterances("rooms", "family")).toEqual([
    "In Family.",
    "Nothing is new. Here are the latest messages.",
    "You said",
    "See you",
    REPLY_QUESTION,
  ]);
});

it("makes the opened room the target of “reply”", async () => {
  await startAudioModeWithTwoRooms(buildMessages(1));

  expect(await sayUtterances("rooms", "family", "no", "reply")).toEqual(["What is your message to Family?"]);
});

it("asks which room to reply in when none was opened", async () => {
  await startAudioModeWithTwoRooms([]);

  expect(await sayUtterances("reply", "two")).toEqual(["What is your message to Night shift?"]);
});

it.each(["rooms", "reply"])("says how to get a room on “%s” when there is none", async (command) => {
  await startAudioMode();

  expect(await sayUtterances(command)).toEqual(["You have no rooms yet. You can say “join room” or “create room”."]);
});
