import { getStringAsync, hasStringAsync } from "expo-clipboard";
import { waitForTimeout } from "../../audio/waitForTimeout";
import { joinRoom } from "../../rooms/api";
import { parseJoinCode, spellJoinCode } from "../../rooms/invite/joinCodes";
import { clearPendingInvite, usePendingInvite } from "../../rooms/invite/pendingInvite";
import { runWithCamera } from "../dialogue/camera";
import type { Dialogue } from "../dialogue/dialogue";
import { askConfirmation } from "../dialogue/questions";
import { buildPrompt, sayPrompt, sayResult } from "../dialogue/speaking";
import { commitChange, runWork } from "../dialogue/waiting";

const QR_SCAN_TIMEOUT_MS = 30_000;

export async function runJoinRoom(dialogue: Dialogue): Promise<void> {
  const invitedCode = usePendingInvite.getState().joinCode;
  if (invitedCode) {
    const isAccepted = await confirmJoinCode(dialogue, invitedCode);
    clearPendingInvite();
    return isAccepted ? joinRoomWithCode(dialogue, invitedCode) : sayResult(dialogue, "audioMode.cancelled");
  }

  const copiedCode = await readClipboardCode(dialogue);
  if (copiedCode && (await confirmJoinCode(dialogue, copiedCode))) return joinRoomWithCode(dialogue, copiedCode);

  const scannedCode = await runWithCamera(dialogue, () => scanJoinCode(dialogue));
  if (scannedCode && (await confirmJoinCode(dialogue, scannedCode))) return joinRoomWithCode(dialogue, scannedCode);
  await sayResult(dialogue, scannedCode ? "audioMode.cancelled" : "audioMode.join.noCode");
}

function confirmJoinCode(dialogue: Dialogue, joinCode: string): Promise<boolean> {
  return askConfirmation(dialogue, { prompt: "audioMode.join.askJoin", values: { code: spellJoinCode(joinCode) } }, [
    "joinRoom",
  ]);
}

async function joinRoomWithCode(dialogue: Dialogue, joinCode: string): Promise<void> {
  const room = await commitChange(dialogue, () => joinRoom(joinCode));
  dialogue.currentRoomId = room.id;
  await sayResult(dialogue, "audioMode.join.joined", { room: room.name });
}

async function readClipboardCode(dialogue: Dialogue): Promise<string | null> {
  // Unlike reading the text, this check opens no permission dialog on iOS.
  if (!(await hasStringAsync())) return null;
  await sayPrompt(dialogue, "audioMode.join.clipboard");
  return parseJoinCode(await getStringAsync());
}

async function scanJoinCode(dialogue: Dialogue): Promise<string | null> {
  let joinCode: string | null = null;
  const scanController = new AbortController();
  dialogue.camera.scanQrCodes((content) => {
    joinCode ??= parseJoinCode(content);
    if (joinCode) scanController.abort();
  });
  await sayPrompt(dialogue, "audioMode.join.scan");

  const { text: caption } = buildPrompt(dialogue.language, "audioMode.join.scanning");
  try {
    await runWork(dialogue, () => waitForTimeout(QR_SCAN_TIMEOUT_MS, scanController.signal), caption);
    return joinCode;
  } finally {
    scanController.abort();
  }
}
