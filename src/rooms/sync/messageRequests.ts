import { sendRequest } from "../../api/client";
import type { operations } from "../../api/schema";
import type { Message, MessagePage, Room } from "../types";

type PageParams = operations["listMessages"]["parameters"]["query"];

const MAX_LOOKUP_MESSAGE_COUNT = 100;

export function fetchMessagePage(roomId: string, params: PageParams, signal?: AbortSignal): Promise<MessagePage> {
  return sendRequest({ url: `/rooms/${roomId}/messages`, params, signal });
}

/** Returns every page after the message with the id `after`, or without `after` the newest page. */
export async function fetchMessagesAfter(
  roomId: string,
  after: string | undefined,
  signal: AbortSignal,
): Promise<Message[]> {
  const { messages, hasMore } = await fetchMessagePage(roomId, { after }, signal);
  if (!after || !hasMore) return messages;
  return [...messages, ...(await fetchMessagesAfter(roomId, messages.at(-1)?.id, signal))];
}

export async function refetchMessages(messages: Message[], signal?: AbortSignal): Promise<Message[]> {
  const refetchedMessages: Message[] = [];
  for (let startIndex = 0; startIndex < messages.length; startIndex += MAX_LOOKUP_MESSAGE_COUNT) {
    const ids = messages.slice(startIndex, startIndex + MAX_LOOKUP_MESSAGE_COUNT).map((message) => message.id);
    const batch = await sendRequest<Message[]>({ method: "POST", url: "/messages/lookup", data: { ids }, signal });
    refetchedMessages.push(...batch);
  }
  return refetchedMessages;
}

export function sendReadPosition({ id, roomId }: Message): Promise<Room> {
  return sendRequest({ method: "POST", url: `/rooms/${roomId}/read`, data: { messageId: id } });
}
