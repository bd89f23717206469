import { randomUUID } from "expo-crypto";
import { getProfile } from "../../api/account";
import type { LangCode } from "../../api/types";
import type { Dialogue } from "../dialogue/dialogue";
import { askDictation, askLanguage } from "../dialogue/questions";
import { askForeignLanguage, speakTranslation } from "./turns";

export async function runTranslate(dialogue: Dialogue, namedTarget?: LangCode, namedSource?: LangCode): Promise<void> {
  const { homeLanguage } = getProfile();
  const impliedTarget = namedSource && namedSource !== homeLanguage ? homeLanguage : undefined;
  const targetLang = namedTarget ?? impliedTarget ?? (await askLanguage(dialogue, "audioMode.translate.askTarget"));
  const sourceLang =
    targetLang === homeLanguage
      ? await askForeignLanguage(dialogue, "audioMode.translate.askSource", namedSource)
      : (namedSource ?? homeLanguage);

  const text = await askDictation(dialogue, {
    prompt: "audioMode.translate.askText",
    help: "audioMode.help.dictation",
    dictationLanguage: sourceLang,
  });

  const ids = { id: randomUUID(), sessionId: randomUUID() };
  await speakTranslation(dialogue, { ...ids, sessionType: "voice", speaker: "single", sourceLang, targetLang, text });
}
