import { useMutation } from "@tanstack/react-query";
import { type BarcodeScanningResult, CameraView } from "expo-camera";
import { router } from "expo-router";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isTransientError } from "../../api/errors";
import { getErrorMessage } from "../../i18n/i18n";
import { navigateBack } from "../../ui/BackButton";
import { Button } from "../../ui/Button";
import { ErrorMessage } from "../../ui/ErrorMessage";
import { PermissionState } from "../../ui/PermissionState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollContent } from "../../ui/ScrollContent";
import { Text } from "../../ui/Text";
import { radius } from "../../ui/theme";
import { useCameraPermission } from "../../ui/useCameraPermission";
import { joinRoom } from "../api";
import type { Room } from "../types";
import { parseJoinCode } from "./joinCodes";

export function ScanInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const permission = useCameraPermission();

  return (
    <Screen
      header={<ScreenHeader title={t("rooms.join.scan")} />}
      footer={<Button label={t("rooms.join.typeCode")} icon={KeyboardIcon} tone="neutral" onPress={navigateBack} />}
    >
      {permission === "granted" && <InviteScanner />}
      {permission === "denied" && (
        <PermissionState
          icon={CameraSlashIcon}
          title={t("photo.cameraDenied")}
          description={t("rooms.join.cameraDenied")}
        />
      )}
    </Screen>
  );
}

function InviteScanner(): ReactNode {
  const { t } = useTranslation();
  const lastScannedTextRef = useRef<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const join = useMutation({ mutationFn: joinRoom, onError: (error) => setErrorMessage(getErrorMessage(error)) });

  function submitScannedText(): void {
    const joinCode = parseJoinCode(lastScannedTextRef.current ?? "");
    setErrorMessage(joinCode ? null : t("rooms.join.notAnInvite"));
    if (joinCode) join.mutate(joinCode, { onSuccess: openJoinedRoom });
  }

  // The camera reports a code on every frame that shows it, and join attempts are rate limited.
  function handleScan({ data }: BarcodeScanningResult): void {
    if (data === lastScannedTextRef.current || join.isPending) return;
    lastScannedTextRef.current = data;
    submitScannedText();
  }

  return (
    <ScrollContent>
      <Text color="textSecondary">{t("rooms.join.scanInstruction")}</Text>
      <View aria-hidden style={styles.viewfinder}>
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setErrorMessage(t("photo.cameraFailed"))}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
      {(join.isPending || isTransientError(join.error)) && (
        <Button label={t("common.retry")} isWorking={join.isPending} onPress={submitScannedText} />
      )}
    </ScrollContent>
  );
}

function openJoinedRoom(room: Room): void {
  router.dismissTo("/rooms");
  router.push(`/rooms/${room.id}`);
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: "black",
  },
  frame: {
    width: 220,
    height: 220,
    borderWidth: 4,
    borderColor: "white",
    borderRadius: radius.sheet,
    // Dims the rest of the picture, so that the frame also shows on white paper.
    boxShadow: "0 0 0 600px rgba(0, 0, 0, 0.45)",
  },
});
