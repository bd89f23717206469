import { useEffect } from "react";
import { getInterfaceLanguage, i18n } from "../i18n/i18n";
import { announceText, speakText } from "./audioArbiter";
import { useScreenReader } from "./screenReader";

const WORKING_NOTICE_DELAY_MS = 3000;

/** Says "Working" when a request is slow: through the screen reader if one is on, otherwise aloud. */
export function useWorkingNotice(isWorking: boolean): void {
  useEffect(() => {
    if (!isWorking) return;
    const timer = setTimeout(speakWorkingNotice, WORKING_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWorking]);
}

function speakWorkingNotice(): void {
  const text = i18n.t("common.working");
  if (useScreenReader.getState().isEnabled) announceText(text);
  else void speakText({ text, language: getInterfaceLanguage() });
}
