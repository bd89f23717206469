import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { CropIcon } from "phosphor-react-native/src/icons/Crop";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useScreenReader } from "../audio/screenReader";
import { ReadAloudBar } from "../translation/ReadAloudBar";
import { useReadAloud } from "../translation/useReadAloud";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { SegmentedControl } from "../ui/SegmentedControl";
import { copyText } from "../ui/textSharing";
import { spacing } from "../ui/theme";
import { BlockList } from "./BlockList";
import { BlockSheet } from "./BlockSheet";
import { ScanImage } from "./ScanImage";
import { formatScanText, getSpokenBlock, isScanPending, type PhotoScan } from "./scans";

const SCAN_VIEWS = ["translated", "original", "text"] as const;
type ScanView = (typeof SCAN_VIEWS)[number];

type Props = {
  scan: PhotoScan;
  imageUri: string;
  /** Turns the image at `imageUri` upright. The server's copy needs no rotation. */
  imageRotationDegrees?: number;
  /** Shown above the read-aloud bar. */
  status?: ReactNode;
  /** Shown at the end of the read-aloud bar. */
  barAction?: ReactNode;
  /** Shown at the end of the Text view. */
  textAction?: ReactNode;
};

/** The three views of a scan and its read-aloud bar. Fills the body of a `Screen` that has no footer. */
export function ScanViewer({
  scan,
  imageUri,
  imageRotationDegrees = 0,
  status,
  barAction,
  textAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const defaultView = useScreenReader(({ isEnabled }) => (isEnabled ? "text" : "translated"));
  const [view = defaultView, setView] = useState<ScanView>();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const passages = scan.blocks.map((_, blockIndex) => getSpokenBlock(scan, blockIndex));
  const readAloud = useReadAloud(passages, isScanPending(scan));

  return (
    <View style={styles.viewer}>
      <View style={styles.controls}>
        <SegmentedControl
          value={view}
          options={SCAN_VIEWS.map((value) => ({ value, label: t(`photo.views.${value}`) }))}
          onChange={setView}
        />
      </View>
      {view === "text" ? (
        <BlockList
          scan={scan}
          highlightedIndex={readAloud.passageIndex}
          onSpeakBlock={(blockIndex) => readAloud.startReading(blockIndex, "single")}
          footer={<TextFooter scan={scan}>{textAction}</TextFooter>}
        />
      ) : (
        <ScanImage
          scan={scan}
          imageUri={imageUri}
          rotationDegrees={imageRotationDegrees}
          hasOverlay={view === "translated"}
          highlightedIndex={selectedIndex ?? readAloud.passageIndex}
          onSelectBlock={setSelectedIndex}
        />
      )}
      <View style={styles.controls}>
        {status}
        {scan.blocks.length > 0 && <ReadAloudBar readAloud={readAloud}>{barAction}</ReadAloudBar>}
      </View>
      {selectedIndex !== null && (
        <BlockSheet
          scan={scan}
          blockIndex={selectedIndex}
          readAloud={readAloud}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

function TextFooter({ scan, children }: { scan: PhotoScan; children: ReactNode }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {scan.cutOffEdges.length > 0 && <Notice tone="warning" icon={CropIcon} text={t("photo.cutOff")} />}
      <View style={styles.textActions}>
        <Button
          label={t("common.copy")}
          icon={CopyIcon}
          iconWeight="bold"
          tone="neutral"
          variant="compact"
          onPress={() => copyText(formatScanText(scan))}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.md, paddingBottom: spacing.md },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  textActions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
