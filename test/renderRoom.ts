import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "../src/api/queryClient";
import { waitForTimeout } from "../src/audio/waitForTimeout";
import type { Message } from "../src/rooms/types";
import { FakeRoomServer } from "./fakeRoomServer";
import { renderSignedInApp } from "./renderApp";
import { ROOM_ID } from "./roomFactories";

/** Opens the room with `messages` already read. */
export async function renderRoom(messages: Message[]): Promise<FakeRoomServer> {
  const server = new FakeRoomServer(messages);
  server.lastReadSequence = messages.length;
  await renderSignedInApp(`/rooms/${ROOM_ID}`);
  await screen.findByRole("heading", { name: "Family" });
  await waitForRequests();
  return server;
}

/** Performs an accessibility action on the only message on screen. */
export function performMessageAction(actionName: string): void {
  fireEvent(screen.getByRole("article"), "accessibilityAction", { nativeEvent: { actionName } });
}

/** Resolves when no request is running and the screen shows their results. */
export async function waitForRequests(): Promise<void> {
  await act(() => waitForTimeout(0));
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await act(() => waitForTimeout(0));
}
