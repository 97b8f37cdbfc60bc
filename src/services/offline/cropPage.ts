import { type ActionCrop, ImageManipulator } from 'expo-image-manipulator';

import type { Schemas } from '../api/types';

type PageSize = Pick<Schemas['PageResponse'], 'width' | 'height'>;
type PixelRectangle = ActionCrop['crop'];

// A fraction of the page's width, as in the server's crops.
const CROP_MARGIN_RATIO = 0.015;

export function getCropRectangle({ width, height }: PageSize, box: Schemas['BoundingBox']): PixelRectangle {
  const margin = Math.ceil(width * CROP_MARGIN_RATIO);
  const originX = Math.max(Math.floor(box.x * width) - margin, 0);
  const originY = Math.max(Math.floor(box.y * height) - margin, 0);
  const right = Math.min(Math.ceil((box.x + box.w) * width) + margin, width);
  const bottom = Math.min(Math.ceil((box.y + box.h) * height) + margin, height);
  return { originX, originY, width: right - originX, height: bottom - originY };
}

/** Returns the URI of a temporary file. */
export async function cropPage(pageUri: string, rectangle: PixelRectangle): Promise<string> {
  const context = ImageManipulator.manipulate(pageUri);
  const image = await context.crop(rectangle).renderAsync();
  const { uri } = await image.saveAsync();
  image.release();
  context.release();
  return uri;
}
