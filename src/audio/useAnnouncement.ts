import { useEffect } from "react";
import { announceText } from "./audioArbiter";

/** Announces `text` to the screen reader when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
