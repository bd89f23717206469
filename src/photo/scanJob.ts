import { randomUUID } from "expo-crypto";
import { SaveFormat } from "expo-image-manipulator";
import { create, createStore } from "zustand";
import { ApiError } from "../api/errors";
import type { LangCode } from "../api/types";
import { getServices } from "../services/services";
import type { LanguagePair } from "../translation/languagePairs";
import { retryScan, type ScanRequest, setScanLanguage, uploadScan, waitForScanProgress } from "./api";
import { downscalePicture } from "./downscalePicture";
import { isScanPending, type PhotoScan } from "./scans";

export type Picture = { uri: string; mimeType?: string };
/** `scan` is null until the server has answered, and `error` is null unless the job has stopped on one. */
export type ScanJobState = { imageUri: string | null; scan: PhotoScan | null; error: unknown };
type SendScanRequest = (signal: AbortSignal) => Promise<PhotoScan>;

/** Hands a job to the scan screen. With the picture as a route parameter, a link could upload any local file. */
export const useCurrentScanJob = create<{ job: ScanJob | null }>(() => ({ job: null }));

/** Uploads one picture and follows its scan. It owns the picture's temporary files. */
export class ScanJob {
  readonly store = createStore<ScanJobState>(() => ({ imageUri: null, scan: null, error: null }));
  private controller = new AbortController();
  private readonly temporaryUris: string[];
  private sendNextRequest: SendScanRequest = (signal) => this.uploadPicture(SaveFormat.JPEG, signal);
  private canUploadAsPng: boolean;

  constructor(
    private readonly picture: Picture,
    private readonly pair: LanguagePair,
  ) {
    this.temporaryUris = [picture.uri];
    this.canUploadAsPng = picture.mimeType === "image/png";
  }

  /** Starts the job, or continues it after an error. */
  async runScan(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ error: null });
    try {
      await this.followScan(await this.sendNextRequest(signal), signal);
    } catch (error) {
      if (!signal.aborted) this.store.setState({ error });
    }
  }

  chooseLanguage(scanId: string, language: LangCode): Promise<void> {
    this.store.setState({ scan: null });
    this.sendNextRequest = (signal) => setScanLanguage(scanId, language, signal);
    return this.runScan();
  }

  discardScan(): void {
    this.controller.abort();
    this.temporaryUris.splice(0).forEach((uri) => getServices().files.deleteTemporaryFile(uri));
    if (useCurrentScanJob.getState().job === this) useCurrentScanJob.setState({ job: null });
  }

  private async uploadPicture(format: SaveFormat, signal: AbortSignal): Promise<PhotoScan> {
    const image = await downscalePicture(this.picture.uri, format);
    this.temporaryUris.push(image.uri);
    if (signal.aborted) this.discardScan();
    this.store.setState({ imageUri: image.uri });

    const { source, target } = this.pair;
    const sourceLang = source === "auto" ? undefined : source;
    const request: ScanRequest = { id: randomUUID(), sessionId: randomUUID(), sourceLang, targetLang: target, image };
    this.sendNextRequest = (requestSignal) => uploadScan(request, requestSignal);
    return this.sendNextRequest(signal);
  }

  private async followScan(scan: PhotoScan, signal: AbortSignal): Promise<void> {
    if (scan.status === "no_text" && this.canUploadAsPng) {
      // Android's JPEG encoder turns transparent areas black, which hides dark text.
      this.canUploadAsPng = false;
      return this.followScan(await this.uploadPicture(SaveFormat.PNG, signal), signal);
    }
    this.sendNextRequest = (requestSignal) => retryScan(scan.id, requestSignal);
    this.store.setState({ scan });
    if (scan.errorCode) throw new ApiError(scan.errorCode, `scan id=${scan.id} failed`);
    if (isScanPending(scan)) return this.followScan(await waitForScanProgress(scan, signal), signal);
  }
}
