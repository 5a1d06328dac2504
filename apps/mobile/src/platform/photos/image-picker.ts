import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { createTemporaryUriFile } from '../files/uri-file';
import type { PickedFile } from '../types';

// Any resizing or re-encoding by the picker drops the photo's date and coordinates.
const ORIGINAL_FILE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 1,
  maxWidth: 0,
  maxHeight: 0,
  assetRepresentationMode: 'current',
  includeExtra: false,
};

/** Android's picker names a photo by its row id, and "1968.jpg" would be read as a year. */
const ROW_ID_NAME_PATTERN = /^\d+(?=\.\w+$)/;

function readResponse({ assets = [], errorCode, errorMessage }: ImagePickerResponse) {
  if (errorCode) throw new Error(`The image picker failed with ${errorCode}: ${errorMessage}`);
  return assets.flatMap(({ uri, fileName }) =>
    uri ? [createTemporaryUriFile(uri, fileName?.replace(ROW_ID_NAME_PATTERN, '#$&'))] : [],
  );
}

export async function openPhotoLibrary(selectionLimit: number): Promise<PickedFile[]> {
  return readResponse(
    await launchImageLibrary({
      ...ORIGINAL_FILE_OPTIONS,
      selectionLimit: Number.isFinite(selectionLimit) ? selectionLimit : 0,
    }),
  );
}

export async function openSystemCamera(): Promise<PickedFile[]> {
  return readResponse(await launchCamera({ ...ORIGINAL_FILE_OPTIONS, saveToPhotos: false }));
}
