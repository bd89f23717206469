/** The screen was left, or a gesture started another dialogue. */
export class DialogueEndedError extends Error {}

/** The user said "stop". */
export class StopRequestedError extends Error {}

/** The user said "exit audio mode". */
export class ExitRequestedError extends Error {}

/** The user tapped during work. */
export class WorkCancelledError extends Error {}

/** Speech cannot be recorded or transcribed. */
export class SpeechInputError extends Error {
  constructor(readonly reason: "offline" | "serverDown" | "microphoneDenied" | "microphoneFailed") {
    super(`speech input is unavailable: reason=${reason}`);
  }
}

export class CameraError extends Error {
  constructor(readonly reason: "denied" | "failed") {
    super(`the camera is unavailable: reason=${reason}`);
  }
}
