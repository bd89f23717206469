import { useMutation } from "@tanstack/react-query";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isValidLength, MAX_DISPLAY_NAME_LENGTH } from "../api/limits";
import { updateProfile } from "../api/profile";
import { useScreenReader } from "../audio/screenReader";
import { getErrorMessage, setInterfaceLanguage, useInterfaceLanguage } from "../i18n/i18n";
import { LanguageField } from "../translation/LanguageField";
import { Button } from "../ui/Button";
import { ErrorMessage } from "../ui/ErrorMessage";
import { IconBadge } from "../ui/IconBadge";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const homeLanguage = useInterfaceLanguage();
  const isNarrowLayout = useIsNarrowLayout();
  const isScreenReaderEnabled = useScreenReader((screenReader) => screenReader.isEnabled);
  const [displayName, setDisplayName] = useState("");
  const [audioMode, setAudioMode] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, error, isPending } = useMutation({ mutationFn: updateProfile });
  const isNameValid = isValidLength(displayName, MAX_DISPLAY_NAME_LENGTH);

  function submitProfile(): void {
    setHasSubmitted(true);
    if (isNameValid) mutate({ displayName, homeLanguage, audioMode });
  }

  const audioModeCard = (
    <RowGroup>
      <SwitchRow
        label={t("profileSetup.audioMode")}
        description={t("profileSetup.audioModeDescription")}
        leading={!isNarrowLayout && <IconBadge icon={EarIcon} />}
        isOn={audioMode}
        onChange={setAudioMode}
        style={styles.audioModeRow}
      />
    </RowGroup>
  );
  const footer = (
    <>
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <Button label={t("profileSetup.submit")} isWorking={isPending} onPress={submitProfile} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <Text role="heading" variant="title">
            {t("profileSetup.title")}
          </Text>
          <Text color="textSecondary">{t("profileSetup.description")}</Text>
        </View>
        {isScreenReaderEnabled && audioModeCard}
        <TextField
          label={t("profileSetup.name")}
          autoComplete="given-name"
          autoCapitalize="words"
          characterLimit={MAX_DISPLAY_NAME_LENGTH}
          value={displayName}
          onChangeText={setDisplayName}
          errorMessage={
            hasSubmitted && !isNameValid ? t("common.invalidLength", { max: MAX_DISPLAY_NAME_LENGTH }) : null
          }
        />
        <View style={styles.section}>
          <LanguageField label={t("profileSetup.language")} value={homeLanguage} onChange={setInterfaceLanguage} />
          <Text variant="small" color="textSecondary">
            {t("profileSetup.languageDescription")}
          </Text>
        </View>
        {!isScreenReaderEnabled && audioModeCard}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.xxl },
  section: { gap: spacing.sm },
  audioModeRow: { paddingVertical: spacing.sm },
});
