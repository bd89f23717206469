import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import type { ReactNode } from "react";
import type { LangCode } from "../api/types";
import { Notice } from "../ui/Notice";

type Props = { note?: string | null; language: LangCode };

export function IdiomNote({ note, language }: Props): ReactNode {
  return note ? <Notice tone="warning" icon={LightbulbIcon} text={note} language={language} /> : null;
}
