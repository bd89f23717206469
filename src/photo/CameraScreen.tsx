import { launchImageLibraryAsync } from "expo-image-picker";
import { router, useNavigation } from "expo-router";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../api/account";
import { getServices } from "../services/services";
import { LanguagePairBar } from "../translation/LanguagePairBar";
import {
  getDefaultCounterpart,
  type LanguagePair,
  swapLanguages,
  useLanguagePairs,
} from "../translation/languagePairs";
import { Button } from "../ui/Button";
import { ErrorMessage } from "../ui/ErrorMessage";
import { IconButton } from "../ui/IconButton";
import { PermissionState } from "../ui/PermissionState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollContent } from "../ui/ScrollContent";
import { spacing } from "../ui/theme";
import { showToast } from "../ui/toast";
import { PhotoFrame } from "./PhotoFrame";
import { type Picture, ScanJob, useCurrentScanJob } from "./scanJob";
import { type Camera, useCamera } from "./useCamera";
import { Viewfinder } from "./Viewfinder";

const SHUTTER_SIZE = 88;

function storePair(pair: LanguagePair): void {
  useLanguagePairs.setState({ photo: pair });
}

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { homeLanguage } = useProfile();
  const navigation = useNavigation();
  const camera = useCamera();
  const pair: LanguagePair = useLanguagePairs((pairs) => pairs.photo) ?? { source: "auto", target: homeLanguage };

  function openScan(picture: Picture | undefined): void {
    if (!picture) return;
    if (!navigation.isFocused()) return getServices().files.deleteTemporaryFile(picture.uri);
    const job = new ScanJob(picture, pair);
    void job.runScan();
    useCurrentScanJob.setState({ job });
    router.push("/photo/scan");
  }

  function choosePicture(): void {
    launchImageLibraryAsync({ mediaTypes: "images" }).then(
      ({ assets }) => openScan(assets?.[0]),
      () => showToast(t("errors.image_unreadable")),
    );
  }

  const footer = (
    <>
      <LanguagePairBar
        pair={pair}
        onChange={storePair}
        onSwap={() => storePair(swapLanguages(pair, getDefaultCounterpart(pair.target)))}
      />
      <CaptureControls camera={camera} onCapture={() => camera.takePicture().then(openScan)} onChoose={choosePicture} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t("home.photo.title")} />} footer={footer}>
      <CameraBody camera={camera} />
    </Screen>
  );
}

function CameraBody({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();

  if (camera.status === "denied") {
    return (
      <PermissionState
        icon={CameraSlashIcon}
        title={t("photo.cameraDenied")}
        description={t("photo.cameraDeniedDescription")}
      />
    );
  }
  if (camera.status === "failed") {
    return (
      <ScrollContent>
        <ErrorMessage message={t("photo.cameraFailed")} />
        <Button label={t("common.retry")} tone="neutral" onPress={camera.restartCamera} />
      </ScrollContent>
    );
  }
  return <PhotoFrame>{camera.viewProps && <Viewfinder {...camera.viewProps} />}</PhotoFrame>;
}

type ControlProps = { camera: Camera; onCapture: () => void; onChoose: () => void };

function CaptureControls({ camera, onCapture, onChoose }: ControlProps): ReactNode {
  const { t } = useTranslation();

  if (camera.status === "denied" || camera.status === "failed") {
    return <Button label={t("photo.choosePhoto")} icon={ImagesIcon} onPress={onChoose} />;
  }
  return (
    <View style={styles.controls}>
      <IconButton label={t("photo.choosePhoto")} icon={ImagesIcon} onPress={onChoose} />
      <IconButton
        label={t("photo.takePhoto")}
        icon={CameraIcon}
        tone="primary"
        size={SHUTTER_SIZE}
        disabled={camera.status !== "ready"}
        onPress={onCapture}
      />
      <IconButton
        label={t(camera.isTorchOn ? "photo.torchOff" : "photo.torchOn")}
        icon={FlashlightIcon}
        tone={camera.isTorchOn ? "warning" : "neutral"}
        onPress={camera.toggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xxl },
});
