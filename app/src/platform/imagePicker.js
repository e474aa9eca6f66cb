import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

const JPEG_QUALITY = 0.9;
const SQUARE_SIZE_PX = 1024;
const MAX_SIZE_PX = 2560;

// The cropper writes JPEG, which turns transparent pixels black on Android.
const TRANSPARENT_TYPES = ['image/png', 'image/webp'];

const STATUS_BY_CROPPER_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

function buildShapeOptions(asset, isLogo) {
  if (isLogo) {
    return { width: SQUARE_SIZE_PX, height: SQUARE_SIZE_PX };
  }
  // iOS fits the result into `width` and `height`, 200 by default. Android stretches it to them.
  const dimensions = Platform.OS === 'ios' ? { width: asset.width, height: asset.height } : {};
  return { freeStyleCropEnabled: true, ...dimensions };
}

async function cropImage(asset, { isLogo, labels }) {
  try {
    const { path, mime } = await ImageCropPicker.openCropper({
      path: asset.uri,
      mediaType: 'photo',
      ...buildShapeOptions(asset, isLogo),
      compressImageMaxWidth: MAX_SIZE_PX,
      compressImageMaxHeight: MAX_SIZE_PX,
      compressImageQuality: JPEG_QUALITY,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    return { status: 'picked', uri, formPart: { uri, name: 'image.jpg', type: mime } };
  } catch (error) {
    const status = STATUS_BY_CROPPER_ERROR_CODE[error.code];
    if (status) {
      return { status };
    }
    throw error;
  }
}

export const imagePicker = {
  async pickImage(cropOptions) {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      // These two options convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
      quality: JPEG_QUALITY,
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`, {
        cause: errorMessage,
      });
    }
    const [{ uri, type }] = assets;
    if (cropOptions.isLogo && TRANSPARENT_TYPES.includes(type)) {
      return { status: 'picked', uri, formPart: { uri, name: 'logo', type } };
    }
    return cropImage(assets[0], cropOptions);
  },
};
