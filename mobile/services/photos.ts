import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Size {
  width: number;
  height: number;
}

/** An upright JPEG in the cache. Each is drawn anew, so it holds no position or other data. */
export interface Photo extends Size {
  uri: string;
}

export interface Region extends Size {
  originX: number;
  originY: number;
}

/** The system's picker needs no permission. Null if it is closed without a choice. */
export async function choosePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

/** A decoded photo takes tens of megabytes, which are given back at once. */
async function rendering<Result>(
  steps: ImageManipulatorContext,
  save: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  try {
    const image = await steps.renderAsync();
    return await save(image).finally(() => image.release());
  } finally {
    steps.release();
  }
}

const saveFaithfully = (image: ImageRef): Promise<Photo> =>
  image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });

/** Applies the photo's own note of how the camera was held, so that its size is the one seen. */
export const openPhoto = (uri: string): Promise<Photo> =>
  rendering(ImageManipulator.manipulate(uri), saveFaithfully);

export const turnPhoto = ({ uri }: Photo): Promise<Photo> =>
  rendering(ImageManipulator.manipulate(uri).rotate(90), saveFaithfully);

const QUALITIES = [0.75, 0.55, 0.35, 0.2, 0.1];

/** A region of the photo at a size, in the best quality that fits so many bytes. */
export function compressPhoto({ uri }: Photo, region: Region, size: Size, bytes: number): Promise<Photo> {
  const cropped = ImageManipulator.manipulate(uri).crop(region);
  return rendering(
    size.width < region.width || size.height < region.height ? cropped.resize(size) : cropped,
    async (image) => {
      for (let step = 0; ; step++) {
        const options = { format: SaveFormat.JPEG, compress: QUALITIES[step], base64: true };
        const { base64 = '', ...photo } = await image.saveAsync(options);
        if ((base64.length * 3) / 4 <= bytes || step === QUALITIES.length - 1) return photo;
      }
    },
  );
}
