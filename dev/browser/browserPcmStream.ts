import { type PcmBuffer, type PcmStream, PREFERRED_SAMPLE_RATE_HZ } from "../../src/services/pcmStream";
import { PCM_BUFFER_EVENT } from "../constants";

const BUFFER_SAMPLE_COUNT = 2048;

/** Streams the browser's microphone, and the buffers that a browser test dispatches as `PCM_BUFFER_EVENT`. */
export async function openBrowserPcmStream(onBuffer: (buffer: PcmBuffer) => void): Promise<PcmStream> {
  // A phone's stream is unprocessed too.
  const microphone = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: PREFERRED_SAMPLE_RATE_HZ });
  const processor = context.createScriptProcessor(BUFFER_SAMPLE_COUNT, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) =>
    onBuffer({ samples: inputBuffer.getChannelData(0), sampleRate: context.sampleRate });
  context.createMediaStreamSource(microphone).connect(processor).connect(context.destination);
  addEventListener(PCM_BUFFER_EVENT, forwardTestBuffer);

  function forwardTestBuffer(event: Event): void {
    if (event instanceof CustomEvent) onBuffer(event.detail);
  }

  return {
    close() {
      removeEventListener(PCM_BUFFER_EVENT, forwardTestBuffer);
      processor.onaudioprocess = null;
      microphone.getTracks().forEach((track) => track.stop());
      void context.close();
    },
  };
}
