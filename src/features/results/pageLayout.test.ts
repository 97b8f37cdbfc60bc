import { getHeight, layOutPage } from './pageLayout';

const PAGE = { width: 1500, height: 2000 };

function layOutBoxes(...bboxes) {
  return layOutPage(
    PAGE,
    bboxes.map((bbox) => ({ bbox })),
  );
}

function isOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

test('an icon is beside the answer, not over it', () => {
  const { marks } = layOutBoxes({ x: 0.1, y: 0.3, w: 0.3, h: 0.03 });
  expect(marks[0].icon.left).toBeGreaterThan(0.4);
});

test('the icon of a tall question is level with its last line', () => {
  const { marks, pageHeight } = layOutBoxes({ x: 0.1, y: 0.3, w: 0.3, h: 0.3 });
  expect(marks[0].icon.bottom).toBeCloseTo(0.6 * pageHeight, 1);
});

test('an answer at the edge of the photo gets a gutter for its icon', () => {
  const { marks, contentRegion } = layOutBoxes({ x: 0.6, y: 0.3, w: 0.4, h: 0.03 });
  expect(contentRegion.right).toBeGreaterThan(marks[0].icon.right);
});

test('the icons of 90 questions do not overlap', () => {
  const bboxes = Array.from({ length: 90 }, (_, index) => ({
    x: (index % 3) * 0.32,
    y: Math.floor(index / 3) * 0.03,
    w: 0.24,
    h: 0.025,
  }));
  const icons = layOutBoxes(...bboxes).marks.map(({ icon }) => icon);
  expect(icons.filter((icon) => icons.some((other) => other !== icon && isOverlapping(icon, other)))).toEqual(
    [],
  );
});

test('the preview leaves out the empty part of a page', () => {
  const { contentRegion, pageHeight } = layOutBoxes({ x: 0.1, y: 0.1, w: 0.7, h: 0.2 });
  expect(getHeight(contentRegion)).toBeLessThan(pageHeight / 2);
});

test('a page without questions is shown whole', () => {
  const { contentRegion, pageHeight } = layOutBoxes();
  expect(contentRegion).toEqual({ left: 0, top: 0, right: 1, bottom: pageHeight });
});
