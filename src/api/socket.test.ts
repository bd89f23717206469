import { buildProfile } from "../../test/factories";
import { fakeSocketServer, pushServerEvent } from "../../test/fakeSocket";
import { getToken, saveAccount } from "./account";
import { HEARTBEAT_INTERVAL_MS, ServerSocket } from "./socket";

let socket;

async function openSocket(handleEvent = () => {}) {
  await saveAccount("test-token", buildProfile());
  jest.useFakeTimers();
  fakeSocketServer.handleEvent = handleEvent;
  socket = new ServerSocket("test-token", { onOpen: jest.fn(), onEvent: jest.fn() });
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => socket.close());

it("connects to /ws on the API's host", async () => {
  await openSocket();

  expect(fakeSocketServer.sockets[0].url).toBe("ws://127.0.0.1:8000/ws");
});

it("keeps a connection whose heartbeats are answered", async () => {
  await openSocket(() => pushServerEvent({ type: "heartbeat_ack", rooms: [] }));

  await jest.advanceTimersByTimeAsync(5 * HEARTBEAT_INTERVAL_MS);

  expect(fakeSocketServer.sockets).toHaveLength(1);
});

it("reconnects when a heartbeat gets no answer", async () => {
  await openSocket();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + 1);

  expect(fakeSocketServer.sockets).toHaveLength(2);
});

it("signs out when the server revokes the token", async () => {
  await openSocket();

  fakeSocketServer.sockets[0].close(4401);

  expect(getToken()).toBeNull();
});
