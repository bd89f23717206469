import { openPcmStream } from "./pcmStream";

const nativeStream = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  start: jest.fn(async () => {}),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.requireMock("expo-audio").AudioModule = { AudioStream: jest.fn(() => nativeStream) };

it("delivers the first channel at the hardware's rate when the device cannot convert", async () => {
  const onBuffer = jest.fn();
  await openPcmStream(onBuffer);
  const [, emitBuffer] = nativeStream.addListener.mock.lastCall;

  emitBuffer({ data: Float32Array.of(0.25, 0.5, -0.25, -0.5).buffer, sampleRate: 48_000, channels: 2 });

  expect(onBuffer).toHaveBeenCalledWith({ samples: Float32Array.of(0.25, 0.5), sampleRate: 48_000 });
});

it("releases the native stream when it cannot start", async () => {
  nativeStream.start.mockRejectedValueOnce(new Error("session activation failed"));

  await expect(openPcmStream(jest.fn())).rejects.toThrow("session activation failed");

  expect(nativeStream.release).toHaveBeenCalledTimes(1);
});
