import { getProfile } from "../../api/account";
import type { LangCode } from "../../api/types";
import { ScanJob } from "../../photo/scanJob";
import { getSpokenBlock, isScanPending, type PhotoScan } from "../../photo/scans";
import { waitForState } from "../../storage/waitForState";
import { runWithCamera } from "../dialogue/camera";
import type { Dialogue } from "../dialogue/dialogue";
import { StopRequestedError } from "../dialogue/errors";
import { askConfirmation, askQuestion } from "../dialogue/questions";
import { readItems } from "../dialogue/reading";
import { buildPrompt, sayPrompt, sayResult } from "../dialogue/speaking";
import { offerRetry } from "../dialogue/tapMenu";
import { runWork, waitForTapOrTimeout } from "../dialogue/waiting";
import { matchCommand, matchLanguage } from "../matching/matchSpeech";
import { getFramingAdvice } from "./framingAdvice";

const POSITIONING_TIMEOUT_MS = 4000;
const MAX_PICTURES_PER_PAGE = 3;

export async function runReadDocument(dialogue: Dialogue): Promise<void> {
  do {
    if (!(await readPage(dialogue))) return sayResult(dialogue, "audioMode.document.noText");
  } while (await askConfirmation(dialogue, { prompt: "audioMode.document.askNextPage" }, ["next", "continue"]));
  await sayResult(dialogue, "audioMode.finishedReading");
}

/** Resolves to whether the page has text. */
async function readPage(dialogue: Dialogue): Promise<boolean> {
  let currentJob: ScanJob | undefined;

  function startJob(uri: string): ScanJob {
    currentJob?.discardScan();
    currentJob = new ScanJob({ uri }, { source: "auto", target: getProfile().homeLanguage });
    void currentJob.runScan();
    return currentJob;
  }

  try {
    const { job, scan } = await runWithCamera(dialogue, () => capturePage(dialogue, startJob));
    if (scan.status === "no_text") return false;
    if (scan.status === "language_uncertain")
      void job.chooseLanguage(scan.id, await askDocumentLanguage(dialogue, scan));
    if (scan.cutOffEdges.length > 0) await sayPrompt(dialogue, "audioMode.document.partial");
    await readBlocks(dialogue, job);
    return true;
  } finally {
    currentJob?.discardScan();
  }
}

async function capturePage(
  dialogue: Dialogue,
  startJob: (uri: string) => ScanJob,
): Promise<{ job: ScanJob; scan: PhotoScan }> {
  let isTorchOn = false;
  let promptOutcome = await sayPrompt(dialogue, "audioMode.document.instruction");

  for (let pictureCount = 1; ; pictureCount += 1) {
    if (promptOutcome !== "interrupted") await waitForTapOrCountdown(dialogue);
    const job = await dialogue.runStep({ state: "working", hint: "" }, async () =>
      startJob(await dialogue.camera.takePicture()),
    );
    const scan = await waitForScan(dialogue, job, ({ status }) => status !== "recognizing");

    const needsTorch: boolean = scan.isDark && !isTorchOn;
    const advice = needsTorch ? "audioMode.document.dark" : getFramingAdvice(scan);
    if (!advice || pictureCount === MAX_PICTURES_PER_PAGE) return { job, scan };
    if (needsTorch) dialogue.camera.enableTorch();
    isTorchOn ||= needsTorch;
    promptOutcome = await sayPrompt(dialogue, advice);
  }
}

async function waitForTapOrCountdown(dialogue: Dialogue): Promise<void> {
  const { text } = buildPrompt(dialogue.language, "audioMode.document.takePicture");
  if (!(await waitForTapOrTimeout(dialogue, text, POSITIONING_TIMEOUT_MS)))
    await sayPrompt(dialogue, "audioMode.document.holdStill");
}

function askDocumentLanguage(dialogue: Dialogue, { candidateLangs }: PhotoScan): Promise<LangCode> {
  const question = { prompt: "audioMode.document.askLanguage", help: "audioMode.help.language" } as const;
  return askQuestion(dialogue, question, (text, homeLanguage) =>
    matchCommand(text, homeLanguage) === "continue"
      ? (candidateLangs[0] ?? homeLanguage)
      : matchLanguage(text, homeLanguage),
  );
}

/** Starts with the first translated block, while the server works on the rest. */
async function readBlocks(dialogue: Dialogue, job: ScanJob): Promise<void> {
  await readItems(dialogue, async (index) => {
    const scan = await waitForScan(
      dialogue,
      job,
      (latestScan) => !isScanPending(latestScan) || getSpokenBlock(latestScan, index) !== null,
    );
    const content = getSpokenBlock(scan, index);
    return content ? { passages: [content] } : undefined;
  });
}

async function waitForScan(
  dialogue: Dialogue,
  job: ScanJob,
  isReady: (scan: PhotoScan) => boolean,
): Promise<PhotoScan> {
  const { text: caption } = buildPrompt(dialogue.language, "audioMode.document.reading");
  while (true) {
    const jobState = job.store.getState();
    const { scan, error } = jobState;
    if (scan && scan.status !== "failed" && isReady(scan)) return scan;

    if (error) await retryScanAfterTap(dialogue, job, error);
    else await runWork(dialogue, (signal) => waitForState(job.store, (state) => state !== jobState, signal), caption);
  }
}

async function retryScanAfterTap(dialogue: Dialogue, job: ScanJob, error: unknown): Promise<void> {
  if (!(await offerRetry(dialogue, error))) throw new StopRequestedError();
  void job.runScan();
}
