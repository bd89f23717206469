import { sayUtterances, startAudioMode, tapScreen } from "../../../test/audioModeUser";
import { FakeRoomServer, refuseSendWith } from "../../../test/fakeRoomServer";
import { mockEndpoint, respondWithError } from "../../../test/mockServer";

const MESSAGE = "Please stop by and help me.";

let server;

beforeEach(async () => {
  server = new FakeRoomServer();
  await startAudioMode();
});

it("names the room, reads the text back and sends it after “yes”", async () => {
  expect(await sayUtterances("Reply")).toEqual(["What is your message to Family?"]);
  expect(await sayUtterances(MESSAGE)).toEqual(["Your message is:", MESSAGE, "Shall I send it?"]);
  expect(await sayUtterances("Yes, please.")).toEqual(["Sent."]);
  expect(server.sendEvents).toMatchObject([{ text: MESSAGE }]);
});

it("sends nothing after “no”", async () => {
  expect(await sayUtterances("reply", MESSAGE, "No, thanks")).toEqual(["Not sent."]);
  expect(server.sendEvents).toEqual([]);
});

it("says when the message is still waiting for the server", async () => {
  server.handleSend = () => {};

  expect(await sayUtterances("reply", MESSAGE, "send")).toEqual(["Your message is not sent yet. I’ll keep trying."]);
});

it("says when the user was removed from the room", async () => {
  await sayUtterances("reply", MESSAGE);
  Object.assign(server, { isMember: false, handleSend: refuseSendWith("not_a_member") });

  expect(await sayUtterances("yes")).toEqual(["You are no longer a member"]);
});

it("keeps the dictated text through an outage of the speech server", async () => {
  await sayUtterances("reply", MESSAGE);
  mockEndpoint("post", "/transcriptions", respondWithError("engine_unavailable", 503));

  expect(await tapScreen()).toEqual(["Speech recognition is unavailable right now.", "Tap to try again."]);
  expect(await sayUtterances("yes")).toEqual(["Sent."]);
});
