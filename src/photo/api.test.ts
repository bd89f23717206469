import { mockEndpoint, respondWithError, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { buildScan } from "../../test/photoFactories";
import { PROGRESS_TIMEOUT_MS, waitForScanProgress } from "./api";

jest.mock("../audio/waitForTimeout");

const PENDING_SCAN = buildScan({ status: "recognizing", blocks: [] });

it.each([
  ["an unchanged scan", respondWithJson(PENDING_SCAN)],
  ["one lost request", respondWithNetworkError()],
])("keeps polling after %s", async (_, respondFirst) => {
  mockEndpoint("get", "/scans/scan-1", jest.fn(respondWithJson(buildScan())).mockImplementationOnce(respondFirst));

  await expect(waitForScanProgress(PENDING_SCAN)).resolves.toEqual(buildScan());
});

it.each([
  ["offline", respondWithNetworkError()],
  ["not_found", respondWithError("not_found", 404)],
])("stops polling with %s", async (code, respond) => {
  mockEndpoint("get", "/scans/scan-1", respond);

  await expect(waitForScanProgress(PENDING_SCAN)).rejects.toMatchObject({ code });
});

it("times out when no worker takes the scan", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  mockEndpoint("get", "/scans/scan-1", respondWithJson(PENDING_SCAN));

  const progress = waitForScanProgress(PENDING_SCAN);
  jest.setSystemTime(Date.now() + PROGRESS_TIMEOUT_MS);

  await expect(progress).rejects.toMatchObject({ code: "timeout" });
});
