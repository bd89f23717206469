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
    const isAccepted = await askToJoin(dialogue, invitedCode);
    clearPendingInvite();
    return isAccepted ? joinWithCode(dialogue, invitedCode) : sayResult(dialogue, "audioMode.cancelled");
  }

  const copiedCode = await readClipboardCode(dialogue);
  if (copiedCode && (await askToJoin(dialogue, copiedCode))) return joinWithCode(dialogue, copiedCode);

  const scannedCode = await runWithCamera(dialogue, () => scanJoinCode(dialogue));
  if (scannedCode && (await askToJoin(dialogue, scannedCode))) return joinWithCode(dialogue, scannedCode);
  await sayResult(dialogue, scannedCode ? "audioMode.cancelled" : "audioMode.join.noCode");
}

function askToJoin(dialogue: Dialogue, joinCode: string): Promise<boolean> {
  return askConfirmation(dialogue, { prompt: "audioMode.join.askJoin", values: { code: spellJoinCode(joinCode) } }, [
    "joinRoom",
  ]);
}

async function joinWithCode(dialogue: Dialogue, joinCode: string): Promise<void> {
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
  const scannedCode = new Promise<string>((resolve) => {
    dialogue.camera.scanQrCodes((content) => {
      const joinCode = parseJoinCode(content);
      if (joinCode) resolve(joinCode);
    });
  });
  await sayPrompt(dialogue, "audioMode.join.scan");

  const { text: caption } = buildPrompt(dialogue.language, "audioMode.join.scanning");
  return runWork(
    dialogue,
    (signal) => Promise.race([scannedCode, waitForTimeout(QR_SCAN_TIMEOUT_MS, signal).then(() => null)]),
    caption,
  );
}
