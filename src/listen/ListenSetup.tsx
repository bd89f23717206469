import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { UserSoundIcon } from "phosphor-react-native/src/icons/UserSound";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../api/account";
import {
  requestMicrophonePermission,
  useIsMicrophoneBlocked,
  useIsMicrophoneDenied,
} from "../audio/microphonePermission";
import { getErrorMessage } from "../i18n/i18n";
import { useLanguageOptions } from "../translation/languageOptions";
import { getDefaultCounterpart, useLanguagePairs } from "../translation/languagePairs";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorMessage } from "../ui/ErrorMessage";
import { IconButton } from "../ui/IconButton";
import { PermissionState } from "../ui/PermissionState";
import { RowContent } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Select } from "../ui/Select";
import { closeListenSession, startListening } from "./listenSession";

export function ListenSetup(): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();

  const header = (
    <ScreenHeader title={t("home.listen.title")}>
      <IconButton label={t("home.history")} icon={ClockCounterClockwiseIcon} iconWeight="bold" onPress={openHistory} />
    </ScreenHeader>
  );

  if (isMicrophoneDenied) {
    return (
      <Screen header={header} footer={<MicrophoneDeniedControls />}>
        <PermissionState
          icon={MicrophoneSlashIcon}
          title={t("microphone.denied")}
          description={t("listen.microphoneDenied")}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<StartControls />}>
      <EmptyState icon={HeadphonesIcon} title={t("listen.setupTitle")} description={t("listen.setupDescription")} />
    </Screen>
  );
}

function openHistory(): void {
  // A start that is still pending must not open the microphone behind History.
  closeListenSession();
  router.push("/history");
}

function MicrophoneDeniedControls(): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneBlocked = useIsMicrophoneBlocked();

  return (
    <>
      {!isMicrophoneBlocked && (
        <Button label={t("common.retry")} icon={MicrophoneIcon} tone="neutral" onPress={requestMicrophonePermission} />
      )}
      <Button label={t("listen.typeInstead")} icon={KeyboardIcon} onPress={() => router.push("/voice")} />
    </>
  );
}

function StartControls(): ReactNode {
  const { t } = useTranslation();
  const { homeLanguage } = useProfile();
  const sourceLang = useLanguagePairs((pairs) => pairs.listen) ?? getDefaultCounterpart(homeLanguage);
  const languageOptions = useLanguageOptions();
  const start = useMutation({ mutationFn: startListening });

  return (
    <>
      {start.error && <ErrorMessage message={getErrorMessage(start.error)} />}
      <RowGroup>
        <Select
          label={t("listen.speakerLanguage")}
          value={sourceLang}
          options={languageOptions}
          onChange={(listen) => useLanguagePairs.setState({ listen })}
        >
          <RowContent icon={UserSoundIcon} label={t("listen.speakerLanguage")} value={t(`languages.${sourceLang}`)} />
        </Select>
      </RowGroup>
      <Button
        label={t("listen.start")}
        icon={MicrophoneIcon}
        isWorking={start.isPending}
        onPress={() => start.mutate(sourceLang)}
      />
    </>
  );
}
