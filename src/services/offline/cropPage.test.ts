import { getCropRectangle } from './cropPage';

const PAGE = { width: 1000, height: 2000 };

test('a crop has a margin around its question', () => {
  expect(getCropRectangle(PAGE, { x: 0.25, y: 0.5, w: 0.5, h: 0.125 })).toEqual({
    originX: 235,
    originY: 985,
    width: 530,
    height: 280,
  });
});

test('a crop stays inside the page', () => {
  expect(getCropRectangle(PAGE, { x: 0, y: 0, w: 1, h: 1 })).toEqual({ originX: 0, originY: 0, ...PAGE });
});
