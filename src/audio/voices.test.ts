import { Platform } from "react-native";
import { buildVoice, fakeDevice, fakeServices } from "../../test/fakeDevice";
import { listVoices, resolveVoiceOptions } from "./voices";

it("uses the chosen voice for its own language", async () => {
  expect(await resolveVoiceOptions("nl", "voice-nl")).toEqual({ language: "nl", voice: "voice-nl" });
});

it("ignores the chosen voice for another language", async () => {
  fakeDevice.voices = [buildVoice("nl-NL", "xander"), buildVoice("vi-VN", "linh")];

  expect(await resolveVoiceOptions("vi", "xander")).toEqual(
    Platform.select({ ios: { language: "vi-VN" }, android: { language: "vi", voice: "linh" } }),
  );
});

it("prefers Mandarin to Cantonese", async () => {
  fakeDevice.voices = [buildVoice("zh-HK", "sinji"), buildVoice("zh-CN", "tingting")];

  expect(await resolveVoiceOptions("zh")).toEqual(
    Platform.select({ ios: { language: "zh-CN" }, android: { language: "zh", voice: "tingting" } }),
  );
});

it("finds Android's Indonesian voice under its withdrawn code", async () => {
  fakeDevice.voices = [buildVoice("in-ID")];

  expect(await listVoices("id")).toHaveLength(1);
});

it("omits Android's network voices", async () => {
  fakeDevice.voices = [buildVoice("nl-NL", "nl-nl-x-tfb-network"), buildVoice("nl-NL", "nl-nl-x-tfb-local")];

  expect(await listVoices("nl")).toMatchObject([{ identifier: "nl-nl-x-tfb-local" }]);
});

it("asks again when the first voice list is empty", async () => {
  fakeServices.speech.getAvailableVoicesAsync.mockResolvedValueOnce([]);

  expect(await listVoices("de")).toHaveLength(1);
});
