import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { watchCamera } from '@/services/scanning/browser-camera.adapter';

export type CameraTrouble = 'refused' | 'failed';

/** Runs the camera for as long as the video element that gets this ref is mounted. */
export function useBrowserCamera(
  onRead: (text: string) => void,
  onTrouble: (trouble: CameraTrouble) => void,
): RefObject<HTMLVideoElement | null> {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onTrouble);
  useEffect(() => {
    if (!video.current) return;
    const stop = new AbortController();
    watchCamera(video.current, (text) => read(text), stop.signal).catch(({ name }: Error) => {
      if (!stop.signal.aborted) fail(name === 'NotAllowedError' ? 'refused' : 'failed');
    });
    return () => stop.abort();
  }, []);
  return video;
}
