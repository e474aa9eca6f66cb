import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker.js';

jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET = { uri: 'file:///cache/picked.jpg', width: 4032, height: 3024 };
const LABELS = { title: 'Apgriezt', confirm: 'Gatavs', cancel: 'Atcelt' };

function pickImage({ isLogo = false } = {}) {
  return imagePicker.pickImage({ isLogo, labels: LABELS });
}

function getCropperOptions() {
  return ImageCropPicker.openCropper.mock.lastCall[0];
}

function mockCropperError(code) {
  ImageCropPicker.openCropper.mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe.each([
  ['ios', '/cache/cropped.jpg', { width: 4032, height: 3024 }],
  ['android', 'file:///cache/cropped.jpg', {}],
])('imagePicker on %s', (platform, croppedPath, expectedDimensions) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    ImageCropPicker.openCropper
      .mockReset()
      .mockResolvedValue({ path: croppedPath, mime: 'image/jpeg' });
  });

  it('returns the cropped image as a file URI and a form part', async () => {
    const uri = 'file:///cache/cropped.jpg';

    expect(await pickImage()).toEqual({
      status: 'picked',
      uri,
      formPart: { uri, name: 'image.jpg', type: 'image/jpeg' },
    });
  });

  it('opens the picked image in a cropper with the given labels', async () => {
    await pickImage();

    expect(getCropperOptions()).toMatchObject({
      path: ASSET.uri,
      cropperToolbarTitle: 'Apgriezt',
      cropperChooseText: 'Gatavs',
      cropperCancelText: 'Atcelt',
    });
  });

  it('neither shrinks nor stretches a free-form crop', async () => {
    await pickImage();

    const { freeStyleCropEnabled, width, height } = getCropperOptions();
    expect(freeStyleCropEnabled).toBe(true);
    expect({ width, height }).toEqual(expectedDimensions);
  });

  it.each(['image/png', 'image/webp'])(
    'returns a logo of type %s uncropped, with its transparency',
    async type => {
      launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type }] });
      expect((await pickImage({ isLogo: true })).formPart).toMatchObject({ uri: ASSET.uri, type });
    },
  );

  it('locks the aspect ratio of a square crop', async () => {
    await pickImage({ isLogo: true });

    expect(getCropperOptions()).toMatchObject({ width: 1024, height: 1024 });
    expect(getCropperOptions()).not.toHaveProperty('freeStyleCropEnabled');
  });

  it.each([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' }],
  ])('returns %s when the picker resolves with %j', async (status, response) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await pickImage()).toEqual({ status });
  });

  it.each([
    ['cancelled', 'E_PICKER_CANCELLED'],
    ['denied', 'E_NO_LIBRARY_PERMISSION'],
  ])('returns %s when the cropper rejects with %s', async (status, code) => {
    mockCropperError(code);

    expect(await pickImage()).toEqual({ status });
  });

  it('rejects when the picker cannot read the image', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(pickImage()).rejects.toThrow('errorCode others');
  });

  it('rejects when the cropper cannot read the image', async () => {
    mockCropperError('E_NO_IMAGE_DATA_FOUND');

    await expect(pickImage()).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
  });
});
