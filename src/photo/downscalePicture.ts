import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { ApiError } from "../api/errors";
import type { UploadFile } from "../services/fileStorage";

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

/** Writes a copy of the picture at `uri` within MAX_SIDE_PIXELS. The caller deletes both temporary files. */
export async function downscalePicture(uri: string, format = SaveFormat.JPEG): Promise<UploadFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The size is read after decoding, which applies the EXIF orientation.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();

    const scale = MAX_SIDE_PIXELS / Math.max(width, height);
    if (scale < 1) context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return { uri: file.uri, name: `photo.${format}`, type: `image/${format}` };
  } catch {
    throw new ApiError("image_unreadable", `the picture could not be converted to format=${format}`);
  } finally {
    context.release();
  }
}
