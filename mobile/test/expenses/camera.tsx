import { useEffect, useImperativeHandle } from 'react';

import { disk } from '../support/file-system';

/** What the camera, the photo library and the image editor do. A file's content here is its description. */
export const camera = { granted: true };

function cached(folder, content) {
  const uri = `file:///cache/${folder}/${(cached.count = (cached.count ?? 0) + 1)}.jpg`;
  disk.set(uri, content);
  return { uri, ...content };
}

const permission = async () => ({ granted: camera.granted });

export const cameraModule = {
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => cached('Camera', { width: 3000, height: 4000 }),
    }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  },
};

export const pickerModule = {
  launchImageLibraryAsync: async () => ({ assets: [cached('ImagePicker', { width: 1200, height: 900 })] }),
};

const BYTES_A_PIXEL_AT_BEST = 0.3;

function editing({ width, height }) {
  const release = () => undefined;
  async function saveAsync({ compress }) {
    const bytes = Math.round(width * height * compress * BYTES_A_PIXEL_AT_BEST);
    return { ...cached('ImageManipulator', { width, height, bytes }), base64: 'A'.repeat((bytes * 4) / 3) };
  }
  return {
    release,
    resize: editing,
    rotate: () => editing({ width: height, height: width }),
    crop(region) {
      if (region.originX + region.width > width || region.originY + region.height > height)
        throw new Error('Out of bounds');
      return editing(region);
    },
    renderAsync: async () => ({ release, saveAsync }),
  };
}

export const manipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (uri) => editing(disk.get(uri)) },
};
