import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { ImageOptions, LocalFile } from '../services/FilePicker';
import { JPEG_QUALITY } from '../services/imageCompression';

function convertAssetToFile({ uri, fileName, type, fileSize }: Asset): LocalFile {
  if (!uri || !fileName || !type || fileSize === undefined) {
    throw new Error('Image picker returned an asset without uri, fileName, type or fileSize');
  }
  // On iOS the library reports JPEG files with the unregistered type image/jpg.
  const mime = type === 'image/jpg' ? 'image/jpeg' : type;
  return { uri, name: fileName, mime, sizeBytes: fileSize };
}

export async function pickImage({ source, maxDimension }: ImageOptions): Promise<LocalFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel, errorCode, errorMessage } = await launchPicker({
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    quality: JPEG_QUALITY,
    // Converts HEIC photos to JPEG, which every device can display.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;

  const asset = assets?.[0];
  if (!asset) throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
  return convertAssetToFile(asset);
}
