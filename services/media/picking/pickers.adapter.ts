import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { ATTACHMENT_TYPES, MAX_VIDEO_SECONDS } from '@/domain/rows';
import type { PickedFile } from '@/services/media/media.types';

import { checkRoomToCapture, DURATION_UNITS_PER_SECOND, PHOTO_QUALITY } from './camera.adapter';

type CameraSource = 'photo' | 'video';

/** `gallery` takes several images and videos, `image` a single image. */
export type FileSource = CameraSource | 'gallery' | 'image' | 'document';

export class CameraDeniedError extends Error {}

const DOCUMENT_TYPES = Object.keys(ATTACHMENT_TYPES).filter((mime) => ATTACHMENT_TYPES[mime]?.kind === 'document');

/** A phone's camera gives no name, or a random one. */
const RANDOM_NAME = /^[0-9a-f-]{36}\./i;

export function isCamera(source: FileSource): source is CameraSource {
  return source === 'photo' || source === 'video';
}

export function nameForCapture(source: CameraSource): string {
  return `${source === 'video' ? 'VID' : 'IMG'}_${format(new Date(), 'yyyyMMdd_HHmmss')}`;
}

function nameOf({ fileName, type }: ImagePickerAsset): string {
  return fileName && !RANDOM_NAME.test(fileName) ? fileName : nameForCapture(type === 'video' ? 'video' : 'photo');
}

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: nameOf(asset),
    seconds: asset.duration ? asset.duration / DURATION_UNITS_PER_SECOND : undefined,
    blob: asset.file,
  }));
}

let unanswered = 0;

/** Android's picker calls a request cancelled while it owes an earlier one, as it does for good once its activity is destroyed. */
async function askPicker(launch: () => Promise<ImagePickerResult>): Promise<PickedFile[]> {
  if (unanswered > 0 && Platform.OS === 'android')
    throw new Error('The last pick has not ended. If this stays so, close the app and open it again.');
  unanswered++;
  return filesOf(await launch().finally(() => unanswered--));
}

async function openCamera(source: CameraSource): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraDeniedError();
  await checkRoomToCapture(source === 'photo' ? 'image' : 'video');
  return askPicker(() =>
    launchCameraAsync({
      mediaTypes: source === 'photo' ? 'images' : 'videos',
      quality: PHOTO_QUALITY,
      videoMaxDuration: MAX_VIDEO_SECONDS,
      // iOS only. Three minutes at its default quality can pass the size limit.
      videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    }),
  ).catch((error: Error & { code?: string }) => {
    // Up to Android 9 the camera also asks for storage, and this is how it reports a refusal.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraDeniedError() : error;
  });
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, file }) => ({ uri, name, blob: file }));
}

/** Empty if the user cancels. It rejects with a `CameraDeniedError` if the camera may not be used. */
export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  if (source === 'document') return pickDocuments();
  if (isCamera(source)) return openCamera(source);
  // The system's picker needs no permission.
  return askPicker(() =>
    launchImageLibraryAsync(
      source === 'image'
        ? { mediaTypes: 'images' }
        : { mediaTypes: ['images', 'videos'], allowsMultipleSelection: true },
    ),
  );
}

/** What the camera or gallery returned after Android had ended the app. Always empty elsewhere. */
export async function takeUndeliveredFiles(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesOf(result) : [];
}
