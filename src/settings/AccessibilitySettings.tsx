import { router } from "expo-router";
import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { PersonArmsSpreadIcon } from "phosphor-react-native/src/icons/PersonArmsSpread";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../api/account";
import { updateProfileInBackground } from "../api/profile";
import type { AppearancePreference } from "../services/services";
import { usePreferences } from "../storage/preferences";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";
import { SelectRow } from "./SelectRow";

const APPEARANCES: AppearancePreference[] = ["system", "light", "dark"];

export function AccessibilitySettings(): ReactNode {
  const { t } = useTranslation();
  const { audioMode } = useProfile();
  const preferences = usePreferences();

  return (
    <RowGroup title={t("settings.accessibility")}>
      <SwitchRow
        icon={EarIcon}
        label={t("profileSetup.audioMode")}
        accessibilityHint={t("profileSetup.audioModeDescription")}
        isOn={audioMode}
        onChange={changeAudioMode}
      />
      <SwitchRow
        icon={PersonArmsSpreadIcon}
        label={t("settings.hints")}
        isOn={preferences.areHintsEnabled}
        onChange={(areHintsEnabled) => usePreferences.setState({ areHintsEnabled })}
      />
      <SelectRow
        icon={CircleHalfIcon}
        label={t("settings.appearance")}
        value={preferences.appearance}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
    </RowGroup>
  );
}

function changeAudioMode(audioMode: boolean): void {
  updateProfileInBackground({ audioMode });
  if (audioMode) router.dismissTo("/");
}
