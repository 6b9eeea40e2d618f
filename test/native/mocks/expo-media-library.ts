import { device } from './device';
import { File } from './expo-file-system';

export const requestPermissionsAsync = jest.fn(async (_writeOnly?: boolean) => ({
  granted: device.allowsSaving,
}));

export const Asset = {
  async create(uri: string) {
    if (!device.allowsSaving) throw new Error('Missing permission to write to the photo library');
    device.photoLibrary.push(Buffer.from(await new File(uri).bytes()));
  },
};
