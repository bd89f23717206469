import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProfile } from "../api/account";
import { MAX_DISPLAY_NAME_LENGTH } from "../api/limits";
import { updateProfile } from "../api/profile";
import { Avatar } from "../ui/Avatar";
import { RenameSheet } from "../ui/RenameSheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";
import { AccessibilitySettings } from "./AccessibilitySettings";
import { AccountSettings } from "./AccountSettings";
import { SpeechSettings } from "./SpeechSettings";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t("home.settings.title")} />}>
      <ScrollContent>
        <RowGroup>
          <Row
            label={displayName}
            description={email}
            accessibilityHint={t("settings.nameHint")}
            leading={<Avatar name={displayName} />}
            onPress={() => setIsRenaming(true)}
          />
        </RowGroup>
        <SpeechSettings />
        <AccessibilitySettings />
        <AccountSettings />
        <Text variant="small" color="textSecondary" style={styles.version}>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
      {isRenaming && (
        <RenameSheet
          title={t("profileSetup.name")}
          currentName={displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          saveName={(name) => updateProfile({ displayName: name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
