import * as ImagePicker from 'expo-image-picker';
import { AppError } from '@/types/failure';
import type { PhotoSource, PickedFile } from './types';

/** Full quality and no editing make the picker copy the file as it is, so it is only encoded once. */
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Null when the user backs out. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) throw new AppError({ kind: 'permissionDenied', permission: source });
  try {
    const { assets } = await launch(source);
    return assets?.[0] ?? null;
  } catch (cause) {
    throw new AppError({ kind: source === 'camera' ? 'cameraUnavailable' : 'photoUnreadable' }, { cause });
  }
}

/** The photo that was taken or chosen while Android had closed the app. It can be claimed once. */
export async function claimPendingPhoto(): Promise<PickedFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) throw new AppError({ kind: 'photoUnreadable' }, { cause: result });
  return result?.assets?.[0] ?? null;
}

function launch(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  return source === 'camera'
    ? ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType: ImagePicker.CameraType.front })
    : ImagePicker.launchImageLibraryAsync(OPTIONS);
}
