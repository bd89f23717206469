import { router } from "expo-router";
import { listRooms } from "../rooms/api";
import { getRecentMessages, getUnreadMessages, type SpokenMessage } from "../rooms/spokenMessages";
import type { Room } from "../rooms/types";
import { getServices } from "../services/services";
import { runExit } from "./commands/exit";
import { buildMessagePassages, enterRoom, markMessageRead, RECENT_MESSAGE_COUNT } from "./commands/roomMessages";
import type { Dialogue } from "./dialogue/dialogue";
import { type SpeechInputError, StopRequestedError } from "./dialogue/errors";
import { sayPrompt, sayResult, speakResult } from "./dialogue/speaking";
import { chooseOptionByTap, offerOption } from "./dialogue/tapMenu";
import { runWork } from "./dialogue/waiting";

/** What the user can still do by tapping when speech cannot be heard. Resolves to whether an option was picked. */
export async function runFallbackMenu(dialogue: Dialogue, { reason }: SpeechInputError): Promise<boolean> {
  const openSettings =
    reason === "microphoneDenied" ? getServices().system.openSettings : () => router.navigate("/settings");

  await sayPrompt(dialogue, `audioMode.unavailable.${reason}`);
  const option = await chooseOptionByTap(dialogue, [
    { label: "audioMode.menu.cachedMessages", runOption: () => readCachedMessages(dialogue) },
    { label: "common.openSettings", runOption: openSettings },
    { label: "audioMode.menu.exit", runOption: () => runExit(dialogue) },
  ]);
  await option?.runOption();
  return option !== null;
}

export async function offerCameraSettings(dialogue: Dialogue): Promise<void> {
  if (await offerOption(dialogue, "audioMode.permissions.cameraDenied")) await getServices().system.openSettings();
}

async function readCachedMessages(dialogue: Dialogue): Promise<void> {
  const rooms = await runWork(dialogue, () => listRooms().catch(() => []));
  let messageCount = 0;

  for (const room of rooms) {
    const { messages, areUnread } = await runWork(dialogue, (signal) => loadMessages(room, signal));
    if (messages.length > 0) await enterRoom(dialogue, room);
    for (const message of messages) {
      if ((await speakResult(dialogue, buildMessagePassages(dialogue, message))) !== "completed")
        throw new StopRequestedError();
      if (areUnread) void markMessageRead(message);
    }
    messageCount += messages.length;
  }
  await sayResult(dialogue, messageCount > 0 ? "audioMode.finishedReading" : "audioMode.menu.noCachedMessages");
}

// Offline, both requests fail for a room that is not cached.
async function loadMessages(
  room: Room,
  signal: AbortSignal,
): Promise<{ messages: SpokenMessage[]; areUnread: boolean }> {
  const unreadMessages = await getUnreadMessages(room.id, signal).catch(() => []);
  if (unreadMessages.length > 0) return { messages: unreadMessages, areUnread: true };
  return { messages: await getRecentMessages(room.id, RECENT_MESSAGE_COUNT, signal).catch(() => []), areUnread: false };
}
