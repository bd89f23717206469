import { CODE_LENGTH } from "../api/limits";

/** Extracts the digits from typed or pasted text. NFKC converts the full-width digits of East Asian keyboards. */
export function normalizeSignInCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
}
