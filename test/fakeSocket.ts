import type { ServerEvent } from "../src/api/socket";
import type { Schemas } from "../src/api/types";

type ClientEvent = Schemas["ClientEventRequest"];

type FakeSocketServer = {
  /** Every socket that the app has created, oldest first. */
  sockets: FakeSocket[];
  /** Receives the app's events. While it is null, a socket never opens. */
  handleEvent: ((event: ClientEvent) => void) | null;
};

const READY_STATES = { connecting: 0, open: 1, closed: 3 };

export const fakeSocketServer: FakeSocketServer = { sockets: [], handleEvent: null };

export function resetFakeSocketServer(): void {
  Object.assign(fakeSocketServer, { sockets: [], handleEvent: null });
}

export function findOpenSocket(): FakeSocket | undefined {
  return fakeSocketServer.sockets.find((socket) => socket.readyState === READY_STATES.open);
}

/** Delivers `event` to the app. Like a real push, it is lost if no socket is open. */
export function pushServerEvent(event: ServerEvent): void {
  findOpenSocket()?.dispatchEvent(Object.assign(new Event("message"), { data: JSON.stringify(event) }));
}

export class FakeSocket extends EventTarget {
  readyState = READY_STATES.connecting;

  constructor(readonly url: string) {
    super();
    fakeSocketServer.sockets.push(this);
    if (fakeSocketServer.handleEvent) queueMicrotask(() => this.open());
  }

  open(): void {
    this.readyState = READY_STATES.open;
    this.dispatchEvent(new Event("open"));
  }

  send(frame: string): void {
    fakeSocketServer.handleEvent?.(JSON.parse(frame));
  }

  close(code?: number): void {
    this.readyState = READY_STATES.closed;
    this.dispatchEvent(Object.assign(new Event("close"), { code }));
  }
}
