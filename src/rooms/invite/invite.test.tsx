import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { fakeServices } from "../../../test/fakeDevice";
import { fakeCamera } from "../../../test/fakeExpoCamera";
import { FakeRoomServer } from "../../../test/fakeRoomServer";
import { fakeSocketServer } from "../../../test/fakeSocket";
import { mockEndpoint, respondWithError, respondWithJson } from "../../../test/mockServer";
import { renderSignedInApp } from "../../../test/renderApp";
import { waitForRequests } from "../../../test/renderRoom";
import { buildRoom, ROOM_ID } from "../../../test/roomFactories";
import { clearPendingInvite } from "./pendingInvite";

beforeEach(clearPendingInvite);

async function renderInviteScreen() {
  new FakeRoomServer();
  await renderSignedInApp(`/rooms/${ROOM_ID}/invite`);
  await waitForRequests();
}

async function openInviteLink() {
  act(() => router.navigate("/join/k7m4qx"));
  await waitForRequests();
}

it("shares the invite link", async () => {
  await renderInviteScreen();

  fireEvent.press(screen.getByRole("button", { name: "Share" }));

  expect(fakeServices.system.shareText).toHaveBeenCalledWith(expect.stringContaining("tolka://join/K7M4QX"));
});

it("shows the new code, spelled out for screen readers", async () => {
  await renderInviteScreen();
  mockEndpoint("post", `/rooms/${ROOM_ID}/join-code`, respondWithJson(buildRoom({ joinCode: "ACD346" })));

  fireEvent.press(screen.getByRole("button", { name: "Make a new code" }));
  await screen.findByRole("heading", { name: "Make a new code?" });
  fireEvent.press(screen.getByRole("button", { name: "Make a new code" }));

  expect(await screen.findByLabelText("Room code: A, C, D, 3, 4, 6")).toBeOnTheScreen();
});

it("makes one join attempt for a QR code that stays in view", async () => {
  const requests = mockEndpoint("post", "/rooms/join", respondWithError("room_full", 409));
  await renderSignedInApp("/rooms/scan");
  await waitFor(() => expect(fakeCamera.props).not.toBeNull());

  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    act(() => fakeCamera.props.onBarcodeScanned({ data: "tolka://join/K7M4QX" }));
    await waitForRequests();
  }

  expect(requests).toEqual([{ joinCode: "K7M4QX" }]);
});

it("returns to the open screen when an invite link is declined", async () => {
  await renderSignedInApp("/rooms");
  await openInviteLink();

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(screen.getByText("No rooms yet")).toBeOnTheScreen();
  expect(fakeSocketServer.sockets).toHaveLength(1);
});

it("leaves an invite link to Audio mode when that is on", async () => {
  await renderSignedInApp("/rooms", { audioMode: true });

  await openInviteLink();

  expect(screen.queryByText("Join this room?")).toBeNull();
  expect(screen.queryByText("No rooms yet")).toBeNull();
});
