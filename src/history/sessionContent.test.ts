import { buildUtterance } from "../../test/factories";
import { buildSession } from "../../test/sessionFactories";
import { formatSessionText, listSpokenPassages } from "./sessionContent";

const LISTEN_SESSION = buildSession({
  type: "listen",
  title: "Meeting",
  summary: "Buscan la estación.",
  utterances: [],
  listenChunks: [
    { number: 0, offsetMs: 0, durationMs: 5000, status: "translated", utterance: buildUtterance() },
    { number: 1, offsetMs: 65_000, durationMs: 5000, status: "interrupted", utterance: null },
  ],
});

it("shares a Listen session with its summary, times and gaps", () => {
  expect(formatSessionText(LISTEN_SESSION).split("\n\n")).toEqual([
    "Meeting",
    "Buscan la estación.",
    "0:00\nWhere is the station?\n¿Dónde está la estación?",
    "1:05\n[This part was not recorded]",
  ]);
});

it("reads the summary before the transcript", () => {
  expect(listSpokenPassages(LISTEN_SESSION)).toMatchObject([
    { text: "Buscan la estación.", language: "es" },
    { text: "¿Dónde está la estación?", language: "es" },
  ]);
});
