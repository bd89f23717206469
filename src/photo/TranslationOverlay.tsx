import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Text } from "../ui/Text";
import { useColors } from "../ui/useTheme";
import { getBlockCenter, getLineHeight, getTextAlignment, getTypicalLineHeight } from "./geometry";
import { fitFontSize, getContrastingColor, LINE_HEIGHT_RATIO, splitTrailingPrice } from "./overlayText";
import type { PhotoBlock, PhotoScan } from "./scans";

// Each is a fraction of the height of one original line.
const FONT_SIZE_RATIO = 0.74;
const CORNER_RADIUS_RATIO = 0.2;
const HIGHLIGHT_MARGIN_RATIO = 0.2;
const SOFT_EDGE_RATIO = 0.1;

const SOFT_EDGE_OPACITY = 0.55;

type Props = { scan: PhotoScan; scale: number; highlightedIndex: number | null };

/** `scale` is in layout units per image pixel. Boxes are SVG, but text is native, because SVG text does not wrap. */
export function TranslationOverlay({ scan, scale, highlightedIndex }: Props): ReactNode {
  const colors = useColors();
  const highlightedBlock = scan.blocks.find((block, index) => index === highlightedIndex && block.translated);
  const coveredBlocks = scan.blocks.filter((block) => block === highlightedBlock || isChangedByTranslation(block));

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${scan.imageWidth} ${scan.imageHeight}`}>
        {coveredBlocks.map((block, index) => (
          <Box key={index} block={block} color={block.backgroundColor} />
        ))}
        {highlightedBlock && <Box block={highlightedBlock} color={colors.primary} isHighlighted />}
      </Svg>
      {coveredBlocks.map((block, index) => (
        <BoxText
          key={index}
          block={block}
          scan={scan}
          scale={scale}
          color={block === highlightedBlock ? colors.onPrimary : getContrastingColor(block.backgroundColor)}
        />
      ))}
    </View>
  );
}

function isChangedByTranslation({ text, translated }: PhotoBlock): boolean {
  return translated !== null && translated !== text;
}

type BoxProps = { block: PhotoBlock; color: string; isHighlighted?: boolean };

function Box({ block, color, isHighlighted }: BoxProps): ReactNode {
  const center = getBlockCenter(block);
  const lineHeight = getLineHeight(block);
  const margin = isHighlighted ? lineHeight * HIGHLIGHT_MARGIN_RATIO : 0;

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
      strokeOpacity={isHighlighted ? 1 : SOFT_EDGE_OPACITY}
    />
  );
}

type BoxTextProps = { scan: PhotoScan; block: PhotoBlock; scale: number; color: string };

const BoxText = memo(function BoxText({ scan, block, scale, color }: BoxTextProps): ReactNode {
  const { translated, lineCount } = block;
  if (translated === null) return null;

  const frame = { left: block.x * scale, top: block.y * scale, width: block.w * scale, height: block.h * scale };
  const fontSize = fitFontSize(translated, frame, getTypicalLineHeight(block, scan.blocks) * scale * FONT_SIZE_RATIO);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const { label, price } = lineCount === 1 ? splitTrailingPrice(translated) : { label: translated };
  const textAlign = price ? "left" : getTextAlignment(block, scan.blocks);
  const textProps = { language: scan.targetLang, weight: "semibold", allowFontScaling: false } as const;

  return (
    <View style={[styles.boxText, frame, { transform: [{ rotate: `${block.angle}deg` }] }]}>
      <Text {...textProps} style={[styles.label, { color, fontSize, lineHeight, textAlign }]}>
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
