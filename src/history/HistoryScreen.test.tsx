import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { pressButton } from "../../test/interactions";
import { mockEndpoint, respondWithJson, respondWithNetworkError, respondWithNoContent } from "../../test/mockServer";
import { renderSignedInApp } from "../../test/renderApp";
import { buildSession, mockSavedSessions } from "../../test/sessionFactories";
import { refreshSessions } from "./sessionQueries";

async function renderWithSavedSession(path) {
  mockSavedSessions([buildSession()]);
  await renderSignedInApp(path);
  await waitFor(() => expect(fakeDevice.files.size).toBe(1));
}

async function chooseAction(name) {
  await pressButton("Options for Asking the way");
  await pressButton(name);
}

it("opens a session offline that was never opened before", async () => {
  await renderWithSavedSession("/");
  mockEndpoint("get", "/sessions*", respondWithNetworkError());

  await pressButton("History");
  await pressButton(/^Asking the way/);

  expect(await screen.findByText("¿Dónde está la estación?")).toBeOnTheScreen();
});

it("stores a session that is saved during the first sync", async () => {
  const requests = mockEndpoint("get", "/sessions", () => new Promise(() => {}));
  await renderSignedInApp();
  await waitFor(() => expect(requests).toHaveLength(1));
  mockSavedSessions([buildSession()]);

  await act(refreshSessions);

  await waitFor(() => expect(fakeDevice.files.size).toBe(1));
});

it("offers Retry when nothing is stored and the server is unreachable", async () => {
  mockEndpoint("get", "/sessions", respondWithNetworkError());

  await renderSignedInApp("/history");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  const [newer, older] = [buildSession(), buildSession({ id: "session-2", title: "At the doctor" })];
  mockSavedSessions([newer, older]);
  mockEndpoint("get", "/sessions", ({ cursor }) =>
    HttpResponse.json(cursor ? { results: [older], nextCursor: null } : { results: [newer], nextCursor: "page-2" }),
  );

  await renderSignedInApp("/history");

  expect(await screen.findByText("At the doctor")).toBeOnTheScreen();
});

it("announces a search without matches", async () => {
  await renderWithSavedSession("/history");
  mockSavedSessions([]);

  fireEvent.changeText(screen.getByLabelText("Search"), "airport");

  await waitFor(() => expect(fakeDevice.announcements).toEqual(["Nothing found"]));
});

it("reads a session aloud", async () => {
  await renderWithSavedSession("/history/session-1");

  fireEvent.press(await screen.findByText("Read aloud"));

  await waitFor(() => expect(fakeDevice.spokenTexts).toEqual(["¿Dónde está la estación?"]));
});

it("shares a session as text", async () => {
  await renderWithSavedSession("/history");

  await chooseAction("Share as text");

  const expectedText = "Asking the way\n\nWhere is the station?\n¿Dónde está la estación?";
  await waitFor(() => expect(fakeServices.system.shareText).toHaveBeenCalledWith(expectedText));
});

it("shows the new title of a renamed session", async () => {
  await renderWithSavedSession("/history/session-1");
  await chooseAction("Rename");
  const renamedSession = buildSession({ title: "Madrid", updatedAt: "2027-01-05T10:00:00" });
  mockSavedSessions([renamedSession]);
  mockEndpoint("patch", "/sessions/session-1", respondWithJson(renamedSession));

  fireEvent.changeText(screen.getByDisplayValue("Asking the way"), "Madrid");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Madrid" })).toBeOnTheScreen();
});

it("removes a deleted session's files", async () => {
  await renderWithSavedSession("/history");
  await chooseAction("Delete");
  mockSavedSessions([]);
  mockEndpoint("delete", "/sessions/session-1", respondWithNoContent());

  await pressButton("Delete");

  await screen.findByText("Nothing saved yet");
  expect(fakeDevice.files.size).toBe(0);
});

it("keeps a session whose deletion failed", async () => {
  await renderWithSavedSession("/history");
  await chooseAction("Delete");
  mockEndpoint("delete", "/sessions/session-1", respondWithNetworkError());

  await pressButton("Delete");

  await screen.findByText("You are offline");
  expect(fakeDevice.files.size).toBe(1);
});
