import ReconnectingWebSocket from "partysocket/ws";
import { getServices } from "../services/services";
import { clearAccount, getToken } from "./account";
import { ApiError } from "./errors";
import { REQUEST_TIMEOUT_MS } from "./limits";
import type { Schemas } from "./types";

export type ServerEvent = Schemas["ServerEvent"];
type SendEvent = Schemas["SendEventRequest"];
type Listeners = { onOpen: () => void; onEvent: (event: ServerEvent) => void };
type PendingSend = { event: SendEvent; resolve: () => void; reject: (error: ApiError) => void };

export const HEARTBEAT_INTERVAL_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const CLOSE_CODE_NOT_AUTHENTICATED = 4401;

// partysocket copies each frame into a global MessageEvent, which React Native lacks. Nothing here reads the copy.
Object.assign(globalThis, { MessageEvent: globalThis.MessageEvent ?? Event });

/** The account's WebSocket. Until `close`, it reconnects when it is closed or a heartbeat gets no answer. */
export class ServerSocket {
  private readonly socket: ReconnectingWebSocket;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private hasEventSinceHeartbeat = false;
  private pendingSend: PendingSend | null = null;

  constructor(token: string, { onOpen, onEvent }: Listeners) {
    const { apiUrl, createSocketClass } = getServices();
    this.socket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/ws`, null, {
      WebSocket: createSocketClass(token),
      connectionTimeout: REQUEST_TIMEOUT_MS,
      minReconnectionDelay: MIN_RECONNECT_DELAY_MS,
      maxEnqueuedMessages: 0,
    });
    this.socket.onopen = () => {
      this.sendHeartbeat();
      if (this.pendingSend) this.sendEvent(this.pendingSend.event);
      onOpen();
    };
    this.socket.onmessage = ({ data }) => {
      if (token !== getToken()) return;
      const event: ServerEvent = JSON.parse(data);
      this.hasEventSinceHeartbeat = true;
      onEvent(event);
      this.settlePendingSend(event);
    };
    this.socket.onclose = ({ code }) => {
      clearTimeout(this.heartbeatTimer);
      if (code === CLOSE_CODE_NOT_AUTHENTICATED && token === getToken()) void clearAccount();
    };
  }

  /** Resolves once the server has stored the message, or rejects with an `ApiError`. Await it before the next call. */
  async sendMessage({ roomId, clientId, text }: Omit<SendEvent, "type">): Promise<void> {
    const event: SendEvent = { type: "send", roomId, clientId, text };
    const ackTimer = setTimeout(() => {
      this.pendingSend?.reject(new ApiError("timeout", `no ack for clientId=${clientId}`));
      this.socket.reconnect();
    }, REQUEST_TIMEOUT_MS);

    try {
      await new Promise<void>((resolve, reject) => {
        this.pendingSend = { event, resolve, reject };
        this.sendEvent(event);
      });
    } finally {
      clearTimeout(ackTimer);
      this.pendingSend = null;
    }
  }

  close(): void {
    clearTimeout(this.heartbeatTimer);
    this.pendingSend?.reject(new ApiError("offline", "the socket was closed"));
    this.socket.close();
  }

  private sendEvent(event: Schemas["ClientEventRequest"]): void {
    this.socket.send(JSON.stringify(event));
  }

  private sendHeartbeat(): void {
    clearTimeout(this.heartbeatTimer);
    this.hasEventSinceHeartbeat = false;
    this.sendEvent({ type: "heartbeat" });
    this.heartbeatTimer = setTimeout(() => {
      if (this.hasEventSinceHeartbeat) this.sendHeartbeat();
      else this.socket.reconnect();
    }, HEARTBEAT_INTERVAL_MS);
  }

  private settlePendingSend(event: ServerEvent): void {
    if (!this.pendingSend) return;
    const { clientId } = this.pendingSend.event;
    // The sender's own `message` event confirms the send as well as an `ack` does.
    if ("message" in event && event.message.clientId === clientId) this.pendingSend.resolve();
    if (event.type === "error" && event.clientId === clientId) {
      this.pendingSend.reject(new ApiError(event.code, event.detail));
    }
  }
}
