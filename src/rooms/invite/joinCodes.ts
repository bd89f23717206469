import { CODE_LENGTH } from "../../api/limits";

const INVITE_LINK_PREFIX = "tolka://join/";
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_LINK_PREFIX}(\\w+)`, "i");

export function buildInviteLink(joinCode: string): string {
  return INVITE_LINK_PREFIX + joinCode;
}

/** Ignores case, separators, full-width forms, and the text around an invite link. The result can have any length. */
export function normalizeJoinCode(text: string): string {
  const typedCode = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return typedCode
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** Returns the code in typed text, an invite link or a QR code's content, or null if there is none. */
export function parseJoinCode(text: string): string | null {
  const joinCode = normalizeJoinCode(text);
  return joinCode.length === CODE_LENGTH ? joinCode : null;
}

/** Separates the characters, so that a voice reads them one by one. */
export function spellJoinCode(joinCode: string): string {
  return [...joinCode].join(", ");
}
