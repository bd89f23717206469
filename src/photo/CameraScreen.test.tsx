import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { fakeDevice } from "../../test/fakeDevice";
import { fakeCamera, takeFakePicture } from "../../test/fakeExpoCamera";
import { selectOption } from "../../test/interactions";
import { mockEndpoint, respondWithJson } from "../../test/mockServer";
import { buildScan } from "../../test/photoFactories";
import { renderSignedInApp } from "../../test/renderApp";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

async function scanPicture(buttonName = "Take photo") {
  const uploads = mockEndpoint("post", "/scans", respondWithJson(buildScan()));
  fireEvent.press(await screen.findByRole("button", { name: buttonName, disabled: false }));
  await screen.findByRole("button", { name: "Read aloud" });
  return uploads;
}

it("uploads a 2,000 px JPEG for translation into the home language", async () => {
  await renderSignedInApp("/photo");

  const uploads = await scanPicture();

  expect(uploads).toMatchObject([{ image: "file:///image-1500x2000.jpg", targetLang: "en" }]);
  expect(uploads[0]).not.toHaveProperty("sourceLang");
});

it("sends the language that the user named", async () => {
  await renderSignedInApp("/photo");

  selectOption("Translate from", "th");

  expect(await scanPicture()).toMatchObject([{ sourceLang: "th" }]);
});

it("turns the torch on", async () => {
  await renderSignedInApp("/photo");

  fireEvent.press(screen.getByRole("button", { name: "Turn the light on" }));

  await waitFor(() => expect(fakeCamera.props.enableTorch).toBe(true));
});

it("releases the camera while the result is shown", async () => {
  await renderSignedInApp("/photo");

  await scanPicture();

  expect(fakeCamera.props).toBeNull();
});

it("deletes the temporary files on returning to the camera", async () => {
  await renderSignedInApp("/photo");
  await scanPicture();

  fireEvent.press(screen.getByRole("button", { name: "New photo" }));

  await screen.findByRole("button", { name: "Take photo", disabled: false });
  expect(fakeDevice.deletedUris).toEqual(["file:///picture.jpg", "file:///image-1500x2000.jpg"]);
});

it("reports a failed capture", async () => {
  takeFakePicture.mockRejectedValueOnce(new Error("camera in use"));
  await renderSignedInApp("/photo");

  fireEvent.press(await screen.findByRole("button", { name: "Take photo", disabled: false }));

  await waitFor(() =>
    expect(fakeDevice.announcements).toContain("The camera isn’t working. Another app may be using it."),
  );
});

describe("with the camera denied", () => {
  beforeEach(async () => {
    fakeCamera.permission = "denied";
    await renderSignedInApp("/photo");
    await screen.findByRole("link", { name: "Open Settings" });
  });

  it("translates a gallery photo", async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///gallery.heic" }] });

    expect(await scanPicture("Choose a photo")).toHaveLength(1);
  });

  it("opens the camera after it was allowed in the system settings", async () => {
    act(() => focusManager.setFocused(false));
    fakeCamera.permission = "granted";

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(fakeCamera.props).not.toBeNull());
  });
});
