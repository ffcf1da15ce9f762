import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { encode } from 'fast-png';
import { DevicePhotoLibrary } from '../../../src/services/photos/DevicePhotoLibrary';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  PermissionStatus: { DENIED: 'denied' },
}));

const SAVED_PHOTO = { uri: 'file:///cache/copy.png', width: 1152, height: 1536 };
const library = new DevicePhotoLibrary();
const context = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync: async () => SAVED_PHOTO, release: jest.fn() }),
  release: jest.fn(),
};
const file = {
  bytes: async () => encode({ width: 1, height: 1, channels: 3, data: Uint8Array.of(10, 20, 30) }),
  uri: 'file:///cache/input',
  write: jest.fn(),
  delete: jest.fn(),
};

function readOnePixel() {
  return library.readPixels(SAVED_PHOTO, { left: 1, top: 2, width: 3, height: 4 }, { width: 1, height: 1 });
}

function failPicker(permissionStatus) {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('picker failed'));
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: permissionStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(File).mockImplementation(() => file);
});

it('returns the upright copy of a picked photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 4032, height: 3024 }],
  });
  expect(await library.pickPhoto()).toEqual({ kind: 'picked', photo: SAVED_PHOTO });
});

it('reports a cancelled picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await library.pickPhoto()).toEqual({ kind: 'cancelled' });
});

it('reports a failure without permission as denied', async () => {
  failPicker('denied');
  expect(await library.pickPhoto()).toEqual({ kind: 'denied' });
});

it('rejects for any other failure of the picker', async () => {
  failPicker('undetermined');
  await expect(library.pickPhoto()).rejects.toThrow('picker failed');
});

it('crops natively', async () => {
  await readOnePixel();
  expect(context.crop).toHaveBeenCalledWith({ originX: 1, originY: 2, width: 3, height: 4 });
});

it('reads a PNG without an alpha channel as opaque pixels', async () => {
  expect([...(await readOnePixel()).data]).toEqual([10, 20, 30, 255]);
});

it('deletes the cropped file after reading it', async () => {
  await readOnePixel();
  expect(file.delete).toHaveBeenCalledTimes(1);
});

it('scales an image file down while the platform decodes it', async () => {
  await library.decodeImage(Uint8Array.of(1), 256);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(file.uri, { maxWidth: 256, maxHeight: 256 });
});

it('deletes the input and the output of a decoded image', async () => {
  await library.decodeImage(Uint8Array.of(1), 256);
  expect(file.delete).toHaveBeenCalledTimes(2);
});
