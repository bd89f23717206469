import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../ui/theme";
import { findNearestBlockIndex, type Point, type Size } from "./geometry";
import { PhotoFrame } from "./PhotoFrame";
import { countTranslatedBlocks, type PhotoScan } from "./scans";
import { TranslationOverlay } from "./TranslationOverlay";
import { OVERSAMPLING_FACTOR, ZoomView } from "./ZoomView";

type Props = {
  scan: PhotoScan;
  imageUri: string;
  rotationDegrees: number;
  hasOverlay: boolean;
  highlightedIndex: number | null;
  onSelectBlock: (blockIndex: number | null) => void;
};

export function ScanImage(props: Props): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size | null>(null);

  return (
    <PhotoFrame
      imageUri={props.imageUri}
      accessible
      role="img"
      aria-label={t("photo.image")}
      onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
    >
      {viewport && <FittedImage {...props} viewport={viewport} />}
    </PhotoFrame>
  );
}

function FittedImage(props: Props & { viewport: Size }): ReactNode {
  const { scan, imageUri, rotationDegrees, hasOverlay, highlightedIndex, onSelectBlock, viewport } = props;
  const fitScale = Math.min(viewport.width / scan.imageWidth, viewport.height / scan.imageHeight);
  const content = { width: scan.imageWidth * fitScale, height: scan.imageHeight * fitScale };
  const isSideways = rotationDegrees % 180 !== 0;
  const imageStyle = {
    width: (isSideways ? content.height : content.width) * OVERSAMPLING_FACTOR,
    height: (isSideways ? content.width : content.height) * OVERSAMPLING_FACTOR,
    transform: [{ rotate: `${rotationDegrees}deg` }],
    // Visible only through a transparent PNG.
    backgroundColor: scan.blocks[0]?.backgroundColor,
  };

  function selectNearestBlock(offset: Point, zoomScale: number): void {
    const imagePoint = { x: scan.imageWidth / 2 + offset.x / fitScale, y: scan.imageHeight / 2 + offset.y / fitScale };
    const maxDistance = MIN_TARGET_SIZE / 2 / (fitScale * zoomScale);
    const translatedBlocks = scan.blocks.slice(0, countTranslatedBlocks(scan));
    onSelectBlock(findNearestBlockIndex(translatedBlocks, imagePoint, maxDistance));
  }

  return (
    <ZoomView layout={{ viewport, content }} onTap={selectNearestBlock}>
      <View style={styles.imageLayer}>
        <Image source={{ uri: imageUri }} resizeMethod="scale" style={imageStyle} />
      </View>
      {hasOverlay && (
        <TranslationOverlay scan={scan} scale={fitScale * OVERSAMPLING_FACTOR} highlightedIndex={highlightedIndex} />
      )}
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  imageLayer: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
