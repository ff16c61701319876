// Stands in for the photo picker, the camera and the converter, which leave files where the real ones do.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

const FOLDERS = ['ImagePicker', 'ImageManipulator'] as const;

/** Set `jpeg` to what the converter should produce. */
export const camera = {
  jpeg: new Uint8Array(),
  filesLeft: () =>
    FOLDERS.map((name) => new Directory(Paths.cache, name)).flatMap((folder) => (folder.exists ? folder.list() : [])),
};

function save(folder: (typeof FOLDERS)[number], extension: string, content: Uint8Array | string): string {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

const granted = async () => ({ granted: true });
// The server refuses these bytes, so only a converted photo can be uploaded.
const picked = async () => ({ assets: [{ uri: save('ImagePicker', 'heic', 'raw'), width: 4032, height: 3024 }] });

jest.doMock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: granted,
  requestMediaLibraryPermissionsAsync: granted,
  launchCameraAsync: picked,
  launchImageLibraryAsync: picked,
}));

const converted = { saveAsync: async () => ({ uri: save('ImageManipulator', 'jpg', camera.jpeg) }), release() {} };

jest.doMock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize() {}, renderAsync: async () => converted, release() {} }) },
}));
