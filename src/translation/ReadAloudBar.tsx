import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { SkipBackIcon } from "phosphor-react-native/src/icons/SkipBack";
import { SkipForwardIcon } from "phosphor-react-native/src/icons/SkipForward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import type { ReadAloud } from "./useReadAloud";

type Props = { readAloud: ReadAloud; children?: ReactNode };

export function ReadAloudBar({ readAloud, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { passageIndex, passageCount, isReading } = readAloud;
  const hasStarted = passageIndex !== null;
  const playLabel = t(hasStarted ? "common.continue" : "speech.readAloud");
  const actionLabel = isReading ? t("speech.pause") : playLabel;
  const positionLabel = t("speech.readingPosition", { position: (passageIndex ?? 0) + 1, total: passageCount });

  return (
    <ActionBar>
      {hasStarted && (
        <IconButton
          label={t("speech.previous")}
          icon={SkipBackIcon}
          hasSurface={false}
          onPress={() => readAloud.startReading(Math.max(passageIndex - 1, 0))}
        />
      )}
      <Button
        label={isReading && !isNarrowLayout ? positionLabel : actionLabel}
        // A screen reader would speak over the text each time the position changed.
        aria-label={actionLabel}
        icon={isReading ? PauseIcon : PlayIcon}
        onPress={isReading ? readAloud.pauseReading : readAloud.resumeReading}
        style={styles.playButton}
      />
      {hasStarted && (
        <IconButton
          label={t("speech.next")}
          icon={SkipForwardIcon}
          hasSurface={false}
          disabled={passageIndex === passageCount - 1}
          onPress={() => readAloud.startReading(passageIndex + 1)}
        />
      )}
      {!(hasStarted && isNarrowLayout) && children}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ playButton: { flex: 1, paddingHorizontal: spacing.sm } });
