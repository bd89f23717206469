import { AudioModule, type NativeAudioModule } from "expo-audio";

/** Mono samples from -1 to 1. `sampleRate` is the device's actual rate, which can differ from the requested one. */
export type PcmBuffer = { samples: Float32Array; sampleRate: number };
export type PcmStream = { close: () => void };

export const PREFERRED_SAMPLE_RATE_HZ = 16_000;

/** Opens the microphone. Call it inside `runWithMicrophone`, which undoes the record-only session that iOS keeps. */
export async function openPcmStream(onBuffer: (buffer: PcmBuffer) => void): Promise<PcmStream> {
  const nativeModule: NativeAudioModule = AudioModule;
  // When iOS cannot convert, it sends the hardware's float samples, one channel after another, whatever `encoding` is.
  const stream = new nativeModule.AudioStream({
    sampleRate: PREFERRED_SAMPLE_RATE_HZ,
    channels: 1,
    encoding: "float32",
  });
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    onBuffer({ samples: samples.subarray(0, samples.length / channels), sampleRate });
  });

  function closeStream(): void {
    subscription.remove();
    stream.stop();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    closeStream();
    throw error;
  }
  return { close: closeStream };
}
