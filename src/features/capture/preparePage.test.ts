import { ImageManipulator } from 'expo-image-manipulator';

import { preparePage } from './preparePage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImage(size, savedUri) {
  return { ...size, saveAsync: jest.fn(async () => ({ uri: savedUri })), release: jest.fn() };
}

function mockPhoto(width, height) {
  const image = createImage({ width, height }, 'full-size.jpg');
  const context = {
    renderAsync: async () => image,
    resize: jest.fn((size) => ({ renderAsync: async () => createImage(size, 'resized.jpg') })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [3024, 4032, { height: 2000 }],
  [4032, 3024, { width: 2000 }],
  [2001, 2001, { height: 2000 }],
])('reduces the long edge of a %i × %i photo', async (width, height, expectedSize) => {
  const { context } = mockPhoto(width, height);

  await expect(preparePage('photo.jpg')).resolves.toBe('resized.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test.each([
  [1500, 2000],
  [640, 480],
])('keeps the size of a %i × %i photo', async (width, height) => {
  mockPhoto(width, height);

  await expect(preparePage('photo.jpg')).resolves.toBe('full-size.jpg');
});

test('converts even a small photo to JPEG at quality 0.8', async () => {
  const { image } = mockPhoto(640, 480);

  await preparePage('photo.heic');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});
