import { HttpResponse } from "msw";
import { buildProfile } from "../../test/factories";
import { fakeDevice } from "../../test/fakeDevice";
import { mockEndpoint, respondWithError, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { buildScan } from "../../test/photoFactories";
import { buildSession, mockSavedSessions } from "../../test/sessionFactories";
import { saveAccount } from "../api/account";
import { getImagePath, readOfflineSession, syncOfflineSessions } from "./offlineSessions";
import { searchOfflineSessions } from "./searchOfflineSessions";

const { signal } = new AbortController();
const PHOTO_SESSION = buildSession({ type: "photo", utterances: [], scans: [buildScan()] });

beforeEach(() => saveAccount("token", buildProfile()));

async function syncWithServer(sessions) {
  mockSavedSessions(sessions);
  await syncOfflineSessions(signal);
}

it("stores a photo session's image", async () => {
  await syncWithServer([PHOTO_SESSION]);

  expect(fakeDevice.files.get(getImagePath(buildScan()))).toHaveLength(8);
});

it("stores the sessions of every page", async () => {
  const [newer, older] = [buildSession(), buildSession({ id: "session-2" })];
  mockSavedSessions([newer, older]);
  mockEndpoint("get", "/sessions", ({ cursor }) =>
    HttpResponse.json(cursor ? { results: [older], nextCursor: null } : { results: [newer], nextCursor: "page-2" }),
  );

  await syncOfflineSessions(signal);

  expect(await readOfflineSession(older.id)).toEqual(older);
});

it("does not download an unchanged session again", async () => {
  await syncWithServer([buildSession()]);
  const requests = mockEndpoint("get", "/sessions/session-1", respondWithJson(buildSession()));

  await syncOfflineSessions(signal);

  expect(requests).toEqual([]);
});

it("replaces a session that changed on the server", async () => {
  await syncWithServer([buildSession()]);

  await syncWithServer([buildSession({ title: "Madrid", updatedAt: "2027-01-05T10:00:00" })]);

  expect(await readOfflineSession("session-1")).toMatchObject({ title: "Madrid" });
});

it("deletes the files of a session that was deleted elsewhere", async () => {
  await syncWithServer([PHOTO_SESSION]);

  await syncWithServer([]);

  expect(fakeDevice.files.size).toBe(0);
});

it("keeps every copy when the server is unreachable", async () => {
  await syncWithServer([PHOTO_SESSION]);
  mockEndpoint("get", "/sessions", respondWithNetworkError());

  await expect(syncOfflineSessions(signal)).rejects.toMatchObject({ code: "offline" });

  expect(await readOfflineSession(PHOTO_SESSION.id)).toEqual(PHOTO_SESSION);
});

it("continues past a session that cannot be downloaded", async () => {
  mockSavedSessions([buildSession(), buildSession({ id: "session-2" })]);
  mockEndpoint("get", "/sessions/session-1", respondWithError("server_error", 500));

  await expect(syncOfflineSessions(signal)).rejects.toMatchObject({ code: "server_error" });

  expect(await readOfflineSession("session-2")).not.toBeNull();
});

it.each([
  ["ESTACION", 1],
  ["station asking", 1],
  ["station airport", 0],
])("finds %j in %d offline sessions", async (search, expectedCount) => {
  await syncWithServer([buildSession()]);

  expect(await searchOfflineSessions(search)).toHaveLength(expectedCount);
});

it.each([
  ["Nhà ga ở đâu", "nha ga o dau"],
  ["Łódź", "lodz"],
])("finds the offline title %j by %j", async (title, search) => {
  await syncWithServer([buildSession({ title })]);

  expect(await searchOfflineSessions(search)).toHaveLength(1);
});
