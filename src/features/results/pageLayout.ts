import type { Question, ScanPage } from '@/services/scans/types';

/** In page widths on both axes, so that a square stays square. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MarkLayout {
  question: Question;
  icon: Rectangle;
  /** Encloses the question and its icon. */
  frame: Rectangle;
}

export interface PageLayout {
  pageHeight: number;
  marks: MarkLayout[];
  /** The whole page, with a gutter for any icon beyond its edge. */
  fullRegion: Rectangle;
  /** The questions and a margin, without the desk around the page. */
  contentRegion: Rectangle;
}

// In page widths: about 12 and 25 points on a phone.
const MIN_ICON_SIZE = 0.034;
const MAX_ICON_SIZE = 0.07;
// In icon sizes.
const FRAME_PADDING = 0.14;
// In icon sizes: a taller box holds several lines.
const MAX_LINE_HEIGHT = 1.8;
// In page widths: enough of the surroundings to recognise the sheet.
const CONTENT_MARGIN = 0.05;
// In page widths: a page with one short question is not enlarged beyond recognition.
const MIN_CONTENT_WIDTH = 0.7;
const MIN_CONTENT_HEIGHT = 0.4;
// Height over width: a narrow column of questions is not enlarged until it fills the screen.
const MAX_CONTENT_ASPECT_RATIO = 1.1;

export function getWidth({ left, right }: Rectangle): number {
  return right - left;
}

export function getHeight({ top, bottom }: Rectangle): number {
  return bottom - top;
}

function getUnion(rectangles: Rectangle[]): Rectangle {
  return {
    left: Math.min(...rectangles.map(({ left }) => left)),
    top: Math.min(...rectangles.map(({ top }) => top)),
    right: Math.max(...rectangles.map(({ right }) => right)),
    bottom: Math.max(...rectangles.map(({ bottom }) => bottom)),
  };
}

function addPadding({ left, top, right, bottom }: Rectangle, x: number, y = x): Rectangle {
  return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

/** The largest icon right of `box` that reaches neither the next column nor the icon of another row. */
function measureFreeSpace(box: Rectangle, boxes: Rectangle[]): number {
  const middle = (box.top + box.bottom) / 2;
  const distances = boxes
    .filter((other) => other !== box)
    .map((other) =>
      other.left > box.left && other.top < middle && middle < other.bottom
        ? (other.left - box.right) / (1 + FRAME_PADDING)
        : Math.hypot(other.right - box.right, other.bottom - box.bottom) / (1 + 2 * FRAME_PADDING),
    );
  return Math.min(MAX_ICON_SIZE, ...distances);
}

/** One size for the page, from the lower quartile, so that a single cramped question does not shrink them all. */
function chooseIconSize(boxes: Rectangle[]): number {
  const freeSpaces = boxes.map((box) => measureFreeSpace(box, boxes)).sort((first, second) => first - second);
  return Math.max(MIN_ICON_SIZE, freeSpaces[Math.floor(freeSpaces.length / 4)] ?? MAX_ICON_SIZE);
}

/** An answer ends its question, so the icon goes right of the last line. */
function layOutMark(question: Question, box: Rectangle, iconSize: number): MarkLayout {
  const padding = iconSize * FRAME_PADDING;
  const left = box.right + padding;
  const lastLineHeight = Math.min(getHeight(box), iconSize * MAX_LINE_HEIGHT);
  const top = box.bottom - (lastLineHeight + iconSize) / 2;
  const icon = { left, top, right: left + iconSize, bottom: top + iconSize };
  return { question, icon, frame: addPadding(getUnion([box, icon]), padding) };
}

function getContentRegion(frames: Rectangle[], fullRegion: Rectangle): Rectangle {
  const content = getUnion(frames);
  const minWidth = Math.max(MIN_CONTENT_WIDTH, getHeight(content) / MAX_CONTENT_ASPECT_RATIO);
  const padded = addPadding(
    content,
    Math.max(CONTENT_MARGIN, (minWidth - getWidth(content)) / 2),
    Math.max(CONTENT_MARGIN, (MIN_CONTENT_HEIGHT - getHeight(content)) / 2),
  );
  // Width that one edge of the page cuts off is added on the other side.
  const left = Math.min(padded.left, fullRegion.right - getWidth(padded));
  const right = Math.max(padded.right, fullRegion.left + getWidth(padded));
  return {
    left: Math.max(left, fullRegion.left),
    top: Math.max(padded.top, fullRegion.top),
    right: Math.min(right, fullRegion.right),
    bottom: Math.min(padded.bottom, fullRegion.bottom),
  };
}

export function layOutPage(page: ScanPage, questions: Question[]): PageLayout {
  const pageHeight = page.height / page.width;

  function getBox({ bbox: { x, y, w, h } }: Question): Rectangle {
    return { left: x, top: y * pageHeight, right: x + w, bottom: (y + h) * pageHeight };
  }

  const iconSize = chooseIconSize(questions.map(getBox));
  const marks = questions.map((question) => layOutMark(question, getBox(question), iconSize));
  const frames = marks.map(({ frame }) => frame);
  const fullRegion = getUnion([
    { left: 0, top: 0, right: 1, bottom: pageHeight },
    ...frames.map((frame) => addPadding(frame, iconSize * FRAME_PADDING)),
  ]);
  const contentRegion = frames.length > 0 ? getContentRegion(frames, fullRegion) : fullRegion;
  return { pageHeight, marks, fullRegion, contentRegion };
}
