import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { LangCode } from "../api/types";
import { NATIVE_LANGUAGE_NAMES } from "../i18n/languages";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Text } from "../ui/Text";

type Props = { languages: LangCode[]; selectedLanguage?: LangCode; onSelect: (language: LangCode) => void };

export function LanguageList({ languages, selectedLanguage, onSelect }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {languages.map((language) => {
        const nativeName = NATIVE_LANGUAGE_NAMES[language];
        const localizedName = t(`languages.${language}`);
        const isSelected = language === selectedLanguage;
        return (
          <Row
            key={language}
            accessibilityState={{ selected: isSelected }}
            label={nativeName}
            labelLanguage={language}
            value={localizedName === nativeName ? undefined : localizedName}
            leading={
              <Text
                aria-hidden
                variant="small"
                weight="bold"
                color="primaryText"
                language="en"
                allowFontScaling={false}
                style={styles.code}
              >
                {language.toUpperCase()}
              </Text>
            }
            trailing={isSelected && <Icon icon={CheckIcon} weight="bold" color="primaryText" />}
            onPress={() => onSelect(language)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ code: { minWidth: 22 } });
