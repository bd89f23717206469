import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { LangCode } from "../api/types";
import { Text } from "../ui/Text";
import { useColors } from "../ui/useTheme";
import { getBlockCenter, getTextAlignment } from "./geometry";
import { fitFontSize, getContrastingColor, LINE_HEIGHT_RATIO, splitTrailingPrice } from "./overlayText";
import type { PhotoBlock, PhotoScan } from "./scans";

// Each is a fraction of the height of one original line.
const FONT_SIZE_RATIO = 0.74;
const CORNER_RADIUS_RATIO = 0.2;
const SIDE_MARGIN_RATIO = 0.2;
const SOFT_EDGE_RATIO = 0.16;

const SOFT_EDGE_OPACITY = 0.55;

type Props = { scan: PhotoScan; /** Layout units per image pixel. */ scale: number; highlightedIndex: number | null };

/** Covers each translated block of the image below it. Boxes are SVG; text is native, which wraps and shapes it. */
export function TranslationOverlay({ scan, scale, highlightedIndex }: Props): ReactNode {
  const colors = useColors();
  const highlightedBlock = scan.blocks.find((block, index) => index === highlightedIndex && block.translated);
  const alignments = useMemo(() => scan.blocks.map((block) => getTextAlignment(block, scan.blocks)), [scan.blocks]);

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${scan.imageWidth} ${scan.imageHeight}`}>
        {scan.blocks.map(
          (block, index) =>
            block.translated !== null && <Box key={index} block={block} color={block.backgroundColor} />,
        )}
        {highlightedBlock && <Box block={highlightedBlock} color={colors.primary} edgeOpacity={1} />}
      </Svg>
      {scan.blocks.map((block, index) => (
        <BoxText
          key={index}
          block={block}
          language={scan.targetLang}
          scale={scale}
          textAlign={alignments[index]}
          color={block === highlightedBlock ? colors.onPrimary : getContrastingColor(block.backgroundColor)}
        />
      ))}
    </View>
  );
}

type BoxProps = { block: PhotoBlock; color: string; edgeOpacity?: number };

function Box({ block, color, edgeOpacity = SOFT_EDGE_OPACITY }: BoxProps): ReactNode {
  const center = getBlockCenter(block);
  const lineHeight = block.h / block.lineCount;
  const margin = lineHeight * SIDE_MARGIN_RATIO;

  return (
    <Rect
      x={block.x - margin}
      y={block.y}
      width={block.w + 2 * margin}
      height={block.h}
      rx={lineHeight * CORNER_RADIUS_RATIO}
      transform={`rotate(${block.angle} ${center.x} ${center.y})`}
      fill={color}
      stroke={color}
      strokeWidth={lineHeight * SOFT_EDGE_RATIO}
      strokeOpacity={edgeOpacity}
    />
  );
}

type BoxTextProps = {
  block: PhotoBlock;
  language: LangCode;
  scale: number;
  textAlign?: "left" | "center";
  color: string;
};

const BoxText = memo(function BoxText({ block, language, scale, textAlign, color }: BoxTextProps): ReactNode {
  const { translated, lineCount } = block;
  if (translated === null) return null;

  const frame = { left: block.x * scale, top: block.y * scale, width: block.w * scale, height: block.h * scale };
  const fontSize = fitFontSize(translated, frame, (frame.height / lineCount) * FONT_SIZE_RATIO);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const { label, price } = lineCount === 1 ? splitTrailingPrice(translated) : { label: translated };
  const textProps = { language, weight: "semibold", allowFontScaling: false } as const;

  return (
    <View style={[styles.boxText, frame, { transform: [{ rotate: `${block.angle}deg` }] }]}>
      <Text
        {...textProps}
        adjustsFontSizeToFit
        style={[styles.label, { color, fontSize, lineHeight, textAlign: price ? "left" : textAlign }]}
      >
        {label}
      </Text>
      {price ? (
        <Text {...textProps} style={{ color, fontSize, lineHeight }}>
          {price}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  boxText: { position: "absolute", flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
});
