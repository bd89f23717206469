/** Replaces expo-image-manipulator in Jest. The URI of a saved image states its size. */
type Size = { width: number; height: number };

const SOURCE_SIZE: Size = { width: 3000, height: 4000 };

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate: jest.fn(() => {
    let size = SOURCE_SIZE;
    return {
      resize: (newSize: Size) => void (size = newSize),
      renderAsync: async () => ({
        ...size,
        saveAsync: async () => ({ ...size, uri: `file:///image-${size.width}x${size.height}.jpg` }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    };
  }),
};
