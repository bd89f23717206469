import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import type { LangCode } from "../api/types";
import { useAnnouncement } from "../audio/useAnnouncement";
import { Notice } from "./Notice";

type Props = { message: string; language?: LangCode };

/** An error beside the input that caused it. A screen reader announces it. */
export function ErrorMessage({ message, language }: Props): ReactNode {
  useAnnouncement(message);
  return <Notice tone="error" icon={WarningCircleIcon} weight="semibold" text={message} language={language} />;
}
