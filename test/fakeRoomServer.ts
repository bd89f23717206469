import { HttpResponse } from "msw";
import type { Schemas } from "../src/api/types";
import type { Message, MessagePage, Room } from "../src/rooms/types";
import { fakeSocketServer, pushServerEvent } from "./fakeSocket";
import { mockEndpoint, type RequestFields, respondWithError } from "./mockServer";
import { buildMessage, buildRoom, FROM_SANNE, ROOM_ID } from "./roomFactories";

type SendEvent = Schemas["SendEventRequest"];

export function refuseSendWith(code: Schemas["ErrorCode"]): (event: SendEvent) => void {
  return ({ clientId }) => pushServerEvent({ type: "error", code, detail: "mocked error", clientId });
}

/** One room as Sanne sees it, over the mocked HTTP API and the fake socket. Tests change the fields directly. */
export class FakeRoomServer {
  isMember = true;
  historyVersion = 0;
  lastReadSequence = 0;
  pageSize = 50;
  sendEvents: SendEvent[] = [];
  handleSend = (event: SendEvent): void => {
    pushServerEvent({ type: "ack", clientId: event.clientId, message: this.storeSentMessage(event) });
  };

  constructor(public messages: Message[] = []) {
    mockEndpoint("get", "/rooms", () => HttpResponse.json(this.listRooms()));
    mockEndpoint("get", `/rooms/${ROOM_ID}/messages`, (fields) =>
      this.isMember ? HttpResponse.json(this.getPage(fields)) : respondWithError("not_a_member", 404)(fields),
    );
    mockEndpoint("post", "/messages/lookup", ({ ids }) =>
      HttpResponse.json(this.messages.filter(({ id }) => Array.isArray(ids) && ids.includes(id))),
    );
    mockEndpoint("post", `/rooms/${ROOM_ID}/read`, ({ messageId }) => {
      this.lastReadSequence = this.getSequence(messageId);
      return HttpResponse.json(this.listRooms()[0]);
    });
    fakeSocketServer.handleEvent = (event) => queueMicrotask(() => this.handleEvent(event));
  }

  /** Stores the next message without pushing it. */
  addMessage(overrides: Partial<Message> = {}): Message {
    const message = buildMessage(this.messages.length + 1, overrides);
    this.messages.push(message);
    return message;
  }

  storeSentMessage({ clientId, text }: SendEvent): Message {
    return (
      this.messages.find((message) => message.clientId === clientId) ??
      this.addMessage({ ...FROM_SANNE, clientId, text })
    );
  }

  answerHeartbeat(): void {
    pushServerEvent({ type: "heartbeat_ack", rooms: this.listRooms() });
  }

  listRooms(): Room[] {
    if (!this.isMember) return [];
    const { messages, historyVersion, lastReadSequence } = this;
    const unreadCount = messages.slice(lastReadSequence).filter(({ senderId }) => senderId === "user-kasia").length;
    const lastMessage = messages.findLast(({ senderId }) => senderId) ?? null;
    return [buildRoom({ historyVersion, lastReadSequence, unreadCount, lastMessage, lastSequence: messages.length })];
  }

  private handleEvent(event: Schemas["ClientEventRequest"]): void {
    if (event.type === "heartbeat") return this.answerHeartbeat();
    this.sendEvents.push(event);
    this.handleSend(event);
  }

  private getSequence(messageId: unknown): number {
    return this.messages.findIndex(({ id }) => id === messageId) + 1;
  }

  private getPage({ after, before, unread }: RequestFields): MessagePage {
    const { pageSize, historyVersion } = this;
    if (after || unread) {
      const newerMessages = this.messages.slice(after ? this.getSequence(after) : this.lastReadSequence);
      return { messages: newerMessages.slice(0, pageSize), hasMore: newerMessages.length > pageSize, historyVersion };
    }
    const olderMessages = before ? this.messages.slice(0, this.getSequence(before) - 1) : this.messages;
    return { messages: olderMessages.slice(-pageSize), hasMore: olderMessages.length > pageSize, historyVersion };
  }
}
