import { isPartRead } from '@/domain/finding';

const REST_MS = 80;
/** At a browser's default of 640 pixels, the bars of a pack at arm's length run together. */
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1280 } } };

async function readFrames(video: HTMLVideoElement, onRead: (text: string) => void, stop: AbortSignal): Promise<void> {
  const { createDecoder } = await import('./browser-decoder.adapter');
  const decoder = await createDecoder();
  while (!stop.aborted) {
    const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
    for (const { rawValue, format } of hasFrame ? await decoder.detect(video) : []) {
      if (!stop.aborted && !isPartRead(rawValue, format.startsWith('itf'))) onRead(rawValue);
    }
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  }
}

/** Shows the camera in `video` and reports each barcode in it, until `stop`. Then the camera is off again. */
export async function watchCamera(
  video: HTMLVideoElement,
  onRead: (text: string) => void,
  stop: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
  try {
    video.srcObject = stream;
    await readFrames(video, onRead, stop);
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
