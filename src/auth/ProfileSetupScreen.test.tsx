import { fireEvent, screen } from "@testing-library/react-native";
import * as Localization from "expo-localization";
import { buildProfile } from "../../test/factories";
import { fakeDevice } from "../../test/fakeDevice";
import { mockEndpoint, respondWithJson } from "../../test/mockServer";
import { renderSignedInApp } from "../../test/renderApp";

const getLocales = jest.spyOn(Localization, "getLocales");

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: "en-GB" }]);
});

async function submitName(name) {
  await renderSignedInApp("/", { displayName: "" });
  mockEndpoint("get", "/profile", respondWithJson(buildProfile({ displayName: name })));
  fireEvent.changeText(screen.getByLabelText("Your name"), name);
  fireEvent.press(screen.getByRole("button", { name: "Save and continue" }));
}

it("saves the profile and opens Home", async () => {
  const requests = mockEndpoint("patch", "/profile", respondWithJson(buildProfile({ displayName: "Ana" })));

  await submitName("Ana");

  expect(await screen.findByRole("button", { name: "Conversation" })).toBeOnTheScreen();
  expect(requests).toEqual([{ displayName: "Ana", homeLanguage: "en", audioMode: false }]);
});

it.each(["  ", "a".repeat(41)])("refuses the name %j", async (name) => {
  await submitName(name);

  expect(screen.getByText("Use 1 to 40 characters")).toBeOnTheScreen();
});

it("proposes the device's language as the home language", async () => {
  getLocales.mockReturnValue([{ languageTag: "nl-NL" }]);

  await renderSignedInApp("/", { displayName: "", homeLanguage: "en" });

  expect(screen.getByLabelText(/: Nederlands$/)).toBeOnTheScreen();
});

it("offers audio mode first under a screen reader", async () => {
  fakeDevice.isScreenReaderEnabled = true;

  await renderSignedInApp("/", { displayName: "" });

  const [firstLabel] = screen.getAllByText(/^(Audio mode|Your name)$/, { includeHiddenElements: true });
  expect(firstLabel).toHaveTextContent("Audio mode");
});
