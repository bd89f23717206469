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

type Props = { readAloud: ReadAloud; blockCount: number; children?: ReactNode };

export function ReadAloudBar({ readAloud, blockCount, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { blockIndex, isReading } = readAloud;
  const hasStarted = blockIndex !== null;
  const playLabel = t(hasStarted ? "common.continue" : "speech.readAloud");
  const actionLabel = isReading ? t("photo.pause") : playLabel;
  const positionLabel = t("photo.readingPosition", { position: (blockIndex ?? 0) + 1, total: blockCount });

  return (
    <ActionBar>
      {hasStarted && (
        <IconButton
          label={t("photo.previous")}
          icon={SkipBackIcon}
          hasSurface={false}
          onPress={() => readAloud.startReading(Math.max(blockIndex - 1, 0))}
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
          label={t("photo.next")}
          icon={SkipForwardIcon}
          hasSurface={false}
          disabled={blockIndex === blockCount - 1}
          onPress={() => readAloud.startReading(blockIndex + 1)}
        />
      )}
      {!(hasStarted && isNarrowLayout) && children}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ playButton: { flex: 1, paddingHorizontal: spacing.sm } });
