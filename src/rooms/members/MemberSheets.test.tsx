import { fireEvent, screen } from "@testing-library/react-native";
import { mockEndpoint, respondWithError, respondWithJson, respondWithNoContent } from "../../../test/mockServer";
import { renderRoom, waitForRequests } from "../../../test/renderRoom";
import { buildMember, ROOM_ID } from "../../../test/roomFactories";

const ROOM_PATH = `/rooms/${ROOM_ID}`;

async function pressButtonAndWait(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await waitForRequests();
}

async function renderMemberList() {
  const server = await renderRoom([]);
  mockEndpoint("get", `${ROOM_PATH}/members`, respondWithJson([buildMember("Sanne", { role: "owner" })]));
  mockEndpoint("get", `${ROOM_PATH}/removed-members`, respondWithJson([buildMember("Olena")]));
  await pressButtonAndWait("Members");
  return server;
}

it("allows a removed person back", async () => {
  await renderMemberList();
  mockEndpoint("delete", `${ROOM_PATH}/removed-members/user-olena`, respondWithNoContent());

  await pressButtonAndWait(/Allow back/);

  expect(screen.getByText("Olena can join again with the room code")).toBeOnTheScreen();
});

it("returns to the room list after deleting the room", async () => {
  const server = await renderMemberList();
  mockEndpoint("delete", ROOM_PATH, respondWithNoContent());
  await pressButtonAndWait("Delete room");
  server.isMember = false;

  await pressButtonAndWait("Delete room");

  expect(screen.getByText("No rooms yet")).toBeOnTheScreen();
});

it("keeps the confirmation open with the cause when deleting fails", async () => {
  await renderMemberList();
  mockEndpoint("delete", ROOM_PATH, respondWithError("server_error", 500));
  await pressButtonAndWait("Delete room");

  await pressButtonAndWait("Delete room");

  expect(screen.getByText("Something went wrong on our side")).toBeOnTheScreen();
});
