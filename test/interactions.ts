import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import type { Utterance } from "../src/api/types";
import { buildUtterance } from "./factories";
import { fakeMicrophone } from "./fakeExpoAudio";
import { mockEndpoint, type RequestFields, respondWithJson } from "./mockServer";

export function mockTranslation(overrides: Partial<Utterance> = {}): RequestFields[] {
  return mockEndpoint(
    "post",
    "/utterances",
    respondWithJson({ status: "translated", utterance: buildUtterance(overrides) }),
  );
}

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

/** Activates a button as a screen reader does. */
async function activateButton(name: string): Promise<void> {
  const button = screen.getByRole("button", { name });
  await act(async () => void fireEvent(button, "accessibilityAction", { nativeEvent: { actionName: "activate" } }));
}

export async function startRecording(talkButtonName: string): Promise<void> {
  await activateButton(talkButtonName);
  await waitFor(() => expect(fakeMicrophone.isOpen).toBe(true));
}

export async function recordSpeech(talkButtonName: string): Promise<void> {
  await startRecording(talkButtonName);
  await activateButton(talkButtonName);
}

/** Chooses `value` in the `Select` named `label`. */
export function selectOption(label: string, value: string): void {
  const trigger = screen.getByLabelText(new RegExp(`^${label}:`));
  if (Platform.OS === "android") return fireEvent(trigger, "valueChange", value);

  fireEvent.press(trigger);
  const [, wheel = trigger] = screen.getAllByLabelText(label);
  fireEvent(wheel, "valueChange", value);
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
}
