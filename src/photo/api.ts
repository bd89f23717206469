import { sendRequest, sendUpload } from "../api/client";
import { ApiError, isTransientError } from "../api/errors";
import type { LangCode, Schemas } from "../api/types";
import { waitForTimeout } from "../audio/waitForTimeout";
import type { UploadFile } from "../services/fileStorage";
import { countTranslatedBlocks, type PhotoScan } from "./scans";

const POLL_INTERVAL_MS = 500;
const MAX_POLL_ATTEMPTS = 3;
/** Longer than the server needs to hand the scan of a dead worker to another one. */
export const PROGRESS_TIMEOUT_MS = 150_000;

/** Sending the same `id` again returns the first scan. The pages of one document share a `sessionId`. */
export type ScanRequest = Omit<Schemas["ScanUploadRequest"], "image"> & { image: UploadFile };

/** `image` is the result of `downscalePicture`. */
export function uploadScan({ image, ...fields }: ScanRequest, signal?: AbortSignal): Promise<PhotoScan> {
  return sendUpload({ url: "/scans", fields, files: { image }, signal });
}

export function setScanLanguage(scanId: string, sourceLang: LangCode, signal?: AbortSignal): Promise<PhotoScan> {
  return sendRequest({ method: "POST", url: `/scans/${scanId}/language`, data: { sourceLang }, signal });
}

/** Continues a failed scan from its first untranslated block, and returns any other scan unchanged. */
export function retryScan(scanId: string, signal?: AbortSignal): Promise<PhotoScan> {
  return sendRequest({ method: "POST", url: `/scans/${scanId}/retry`, signal });
}

/** Polls a pending `scan` until its status changes or more blocks are translated. */
export async function waitForScanProgress(scan: PhotoScan, signal?: AbortSignal): Promise<PhotoScan> {
  const deadline = Date.now() + PROGRESS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const latestScan = await pollScan(scan.id, signal);
    const hasNewBlocks = countTranslatedBlocks(latestScan) > countTranslatedBlocks(scan);
    if (hasNewBlocks || latestScan.status !== scan.status) return latestScan;
  }
  throw new ApiError("timeout", `scan id=${scan.id} made no progress in PROGRESS_TIMEOUT_MS=${PROGRESS_TIMEOUT_MS}`);
}

async function pollScan(scanId: string, signal?: AbortSignal, attemptCount = 1): Promise<PhotoScan> {
  await waitForTimeout(POLL_INTERVAL_MS * attemptCount, signal);
  try {
    return await sendRequest({ url: `/scans/${scanId}`, signal });
  } catch (error) {
    if (!isTransientError(error) || attemptCount === MAX_POLL_ATTEMPTS) throw error;
    return pollScan(scanId, signal, attemptCount + 1);
  }
}
