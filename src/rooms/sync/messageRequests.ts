import { sendRequest } from "../../api/client";
import type { operations } from "../../api/schema";
import type { Message, MessagePage } from "../types";

type PageParams = operations["listMessages"]["parameters"]["query"];

const MAX_LOOKUP_MESSAGE_COUNT = 100;

export function fetchMessagePage(roomId: string, params: PageParams, signal?: AbortSignal): Promise<MessagePage> {
  return sendRequest({ url: `/rooms/${roomId}/messages`, params, signal });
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
