import { sayUtterances, startAudioMode } from "../../../test/audioModeUser";
import { mockEndpoint, respondWithJson } from "../../../test/mockServer";
import { buildRoom } from "../../../test/roomFactories";

const NAME_QUESTION = "What is the name of the new room?";

beforeEach(() => startAudioMode());

it("takes a name, confirms it and spells the new code", async () => {
  const requests = mockEndpoint(
    "post",
    "/rooms",
    respondWithJson(buildRoom({ name: "Book club", joinCode: "K7M4QX" })),
  );

  expect(await sayUtterances("Create a room")).toEqual([NAME_QUESTION]);
  expect(await sayUtterances("Book club.")).toEqual(["Shall I create the room Book club?"]);
  expect(await sayUtterances("yes")).toEqual([expect.stringContaining("this code: K, 7, M, 4, Q, X.")]);
  expect(requests).toEqual([{ name: "Book club" }]);
});

it("asks again for a name that it misheard", async () => {
  expect(await sayUtterances("create room", "Boot club", "no")).toEqual([NAME_QUESTION]);
});

it("asks again for a name that is too long", async () => {
  expect(await sayUtterances("create room", "club ".repeat(20))).toEqual(["Use 1 to 60 characters", NAME_QUESTION]);
});
