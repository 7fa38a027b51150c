import type { CameraFile } from './camera.adapter';

export const DURATION_UNITS_PER_SECOND: number = 1;

export const PHOTO_QUALITY: number = 1;

/* A browser runs the camera itself, and shows a page neither its folder nor the disk. */

export async function checkRoomToCapture(): Promise<void> {}

export function cameraFiles(): CameraFile[] {
  return [];
}
