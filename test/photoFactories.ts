import type { PhotoBlock, PhotoScan } from "../src/photo/scans";

export function buildBlock(overrides: Partial<PhotoBlock> = {}): PhotoBlock {
  return {
    text: "Menu du jour",
    translated: "Today’s menu",
    idiomNote: null,
    x: 100,
    y: 200,
    w: 600,
    h: 60,
    angle: 0,
    lineCount: 1,
    backgroundColor: "#f4ecda",
    ...overrides,
  };
}

export function buildScan(overrides: Partial<PhotoScan> = {}): PhotoScan {
  return {
    id: "scan-1",
    sessionId: "session-1",
    status: "completed",
    errorCode: null,
    sourceLang: "fr",
    targetLang: "en",
    candidateLangs: ["fr"],
    imageUri: "/scans/scan-1/image",
    imageWidth: 900,
    imageHeight: 1200,
    rotationDegrees: 0,
    isDark: false,
    cutOffEdges: [],
    blocks: [
      buildBlock(),
      buildBlock({ text: "Soupe à l’oignon 9 €", translated: "Onion soup €9", y: 300 }),
      buildBlock({ text: "Tarte aux pommes 8 €", translated: "Apple tart €8", y: 400 }),
    ],
    ...overrides,
  };
}
