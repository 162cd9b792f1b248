import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../types';

const MAX_IMAGE_SIZE_PX = 1024;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: MAX_IMAGE_SIZE_PX,
      maxHeight: MAX_IMAGE_SIZE_PX,
      // A quality below 1 forces re-encoding: PNG stays PNG, and HEIC or WebP becomes JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri || !asset.base64) {
      const reason = response.errorMessage ?? response.errorCode ?? 'the asset has no content';
      throw new Error(`launchImageLibrary failed: ${reason}.`);
    }
    return { previewUri: asset.uri, base64Content: asset.base64 };
  },
};
