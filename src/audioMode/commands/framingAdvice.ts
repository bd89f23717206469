import type { PhotoScan } from "../../photo/scans";
import type { PromptKey } from "../dialogue/speaking";

/** How to hold the phone for the next picture, or null when this one shows the whole text. */
export function getFramingAdvice({ status, cutOffEdges }: PhotoScan): PromptKey | null {
  if (status === "no_text") return "photo.noText";
  const [edge, ...otherEdges] = cutOffEdges;
  if (!edge) return null;
  return `audioMode.document.cutOff.${otherEdges.length > 0 ? "several" : edge}`;
}
