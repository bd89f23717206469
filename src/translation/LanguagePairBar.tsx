import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionBar } from "../ui/ActionBar";
import { IconButton } from "../ui/IconButton";
import { Select } from "../ui/Select";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { useLanguageOptions } from "./languageOptions";
import type { LanguagePair, SourceLanguage } from "./languagePairs";
import { LanguagePill } from "./LanguagePill";

type Props = { pair: LanguagePair; onChange: (pair: LanguagePair) => void; onSwap: () => void };

export function LanguagePairBar({ pair, onChange, onSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const languageOptions = useLanguageOptions();
  const selectStyle = useIsNarrowLayout() ? styles.contentWidth : styles.equalWidth;

  return (
    <ActionBar>
      <Select<SourceLanguage>
        label={t("translation.sourceLanguage")}
        value={pair.source}
        options={[{ value: "auto", label: t("languages.auto") }, ...languageOptions]}
        onChange={(source) => onChange({ ...pair, source })}
        style={selectStyle}
      >
        <LanguagePill name={t(`languages.${pair.source}`)} />
      </Select>
      <IconButton label={t("translation.swap")} icon={ArrowsLeftRightIcon} iconWeight="bold" onPress={onSwap} />
      <Select
        label={t("translation.targetLanguage")}
        value={pair.target}
        options={languageOptions}
        onChange={(target) => onChange({ ...pair, target })}
        style={selectStyle}
      >
        <LanguagePill name={t(`languages.${pair.target}`)} color="primaryText" />
      </Select>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
});
