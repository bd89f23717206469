const darkColors = {
  background: "#111318",
  card: "#1a1d24",
  control: "#242833",
  divider: "#2b303d",
  outline: "#707789",
  text: "#ececf1",
  textSecondary: "#b3b7c4",
  primary: "#9992f9",
  onPrimary: "#0c0a20",
  primaryContainer: "#262445",
  primaryText: "#bcb8ff",
  secondary: "#7dd3fc",
  onSecondary: "#02121a",
  secondaryContainer: "#122b3a",
  warningContainer: "#2e2610",
  warning: "#fcd34d",
  errorContainer: "#341a1d",
  error: "#fca5a5",
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: "#f1f2f7",
  card: "#ffffff",
  control: "#e7e9f1",
  divider: "#dadde6",
  outline: "#747a8c",
  text: "#1f2129",
  textSecondary: "#484b56",
  primary: "#3a2dc2",
  onPrimary: "#ffffff",
  primaryContainer: "#e9e7ff",
  primaryText: "#3a2dc2",
  secondary: "#074f78",
  onSecondary: "#ffffff",
  secondaryContainer: "#dcf1fd",
  warningContainer: "#fdf3d3",
  warning: "#664400",
  errorContainer: "#fde8e8",
  error: "#961616",
};

export const palettes = { dark: darkColors, light: lightColors };
export type ColorScheme = keyof typeof palettes;

/** Pairs of a surface and the colour of text or icons on it. */
export const tones = {
  primary: { background: "primary", foreground: "onPrimary" },
  primarySoft: { background: "primaryContainer", foreground: "primaryText" },
  secondary: { background: "secondary", foreground: "onSecondary" },
  secondarySoft: { background: "secondaryContainer", foreground: "secondary" },
  neutral: { background: "control", foreground: "text" },
  warning: { background: "warningContainer", foreground: "warning" },
  error: { background: "errorContainer", foreground: "error" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 12, card: 20, bubble: 22, sheet: 28, full: 999 };

export const MIN_TARGET_SIZE = 48;
/** Limits the text of headers and toolbars, which do not scroll, so that they leave room for the content. */
export const MAX_TOOLBAR_FONT_SCALE = 1.35;
export const TRANSITION_DURATION_MS = 160;
export const FLOATING_SHADOW = "0 6px 20px rgba(0, 0, 0, 0.16)";

export type FontWeight = "regular" | "semibold" | "bold";

export const typography = {
  display: { fontSize: 34, lineHeight: 40, weight: "bold" },
  title: { fontSize: 28, lineHeight: 34, weight: "bold" },
  translation: { fontSize: 26, lineHeight: 33, weight: "semibold" },
  heading: { fontSize: 20, lineHeight: 26, weight: "bold" },
  body: { fontSize: 17, lineHeight: 24, weight: "regular" },
  small: { fontSize: 15, lineHeight: 20, weight: "regular" },
  caption: { fontSize: 13, lineHeight: 18, weight: "semibold" },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof typography;
