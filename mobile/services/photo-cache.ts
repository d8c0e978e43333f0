import { Directory, Paths } from 'expo-file-system';

// Where expo-camera, expo-image-picker and expo-image-manipulator leave their copies.
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

export async function clearPhotoCache(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
