import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LangCode } from "../api/types";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { LanguageList } from "./LanguageList";
import { useLanguageOptions } from "./languageOptions";

type Props = { text: string; candidates: LangCode[]; onSelect: (language: LangCode) => void; onClose: () => void };

/** Asks for the language of `text` when detection was not confident. */
export function SourceLanguageSheet({ text, candidates, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const allLanguages = useLanguageOptions().map((option) => option.value);
  const [isExpanded, setIsExpanded] = useState(candidates.length === 0);

  return (
    <Sheet title={t("translation.whichLanguage")} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={4}>
        {t("translation.ambiguousText", { text })}
      </Text>
      <LanguageList languages={isExpanded ? allLanguages : candidates} onSelect={onSelect} />
      {!isExpanded && (
        <Button label={t("translation.anotherLanguage")} tone="neutral" onPress={() => setIsExpanded(true)} />
      )}
    </Sheet>
  );
}
