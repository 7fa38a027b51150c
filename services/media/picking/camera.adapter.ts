import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { MAX_ATTACHMENT_BYTES } from '@/domain/rows';

import { checkRoomFor } from './disk-space.adapter';

export interface CameraFile {
  uri: string;
  size: number;
}

export const DURATION_UNITS_PER_SECOND: number = 1000;

/**
 * At full quality iOS writes a photo several times larger, with no gain that shows.
 * At any other, Android decodes the whole bitmap, and deletes the photo if that fails.
 */
export const PHOTO_QUALITY: number = Platform.OS === 'ios' ? 0.85 : 1;

/** The picker copies what the camera wrote. Android deletes the original even if the copy did not fit. */
export function checkRoomToCapture(kind: 'image' | 'video'): Promise<void> {
  return checkRoomFor(2 * MAX_ATTACHMENT_BYTES[kind]);
}

/** What lies in the folder that expo-image-picker has the camera write to. */
export function cameraFiles(): CameraFile[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}
