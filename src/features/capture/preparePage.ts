import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Handwriting stays legible at this size and quality, and a page uploads quickly on mobile data.
const MAX_LONG_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Converts a photo of any format to the JPEG that is uploaded, and returns its temporary URI. */
export async function preparePage(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  // The size comes from the decoded image: a picker may report zero, or ignore the EXIF rotation.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_LONG_EDGE_PIXELS) {
    const fullSizeImage = image;
    const size = width > height ? { width: MAX_LONG_EDGE_PIXELS } : { height: MAX_LONG_EDGE_PIXELS };
    image = await context.resize(size).renderAsync();
    fullSizeImage.release();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds tens of megabytes of native memory until it is released.
  image.release();
  context.release();
  return uri;
}
