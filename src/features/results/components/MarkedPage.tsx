import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanImage } from '@/components/ScanImage';
import type { Question, ScanPage } from '@/services/scans/types';

import { PageMark } from './PageMark';
import { getHeight, getWidth, type PageLayout, type Rectangle } from '../pageLayout';

// Marks appear one after another, faster on a page with so many that the child would wait.
const MARK_INTERVAL_MS = 90;
const MAX_REVEAL_DURATION_MS = 1_200;

export interface MarkedPageContent {
  page: ScanPage;
  label: string;
  layout: PageLayout;
  onOpenQuestion: (question: Question) => void;
}

interface MarkedPageProps extends MarkedPageContent {
  region: Rectangle;
  width: number;
  isAnimated?: boolean;
  onReveal?: () => void;
}

/** Shows `region` of a photo at `width` points, with its marks once the photo has loaded. */
export function MarkedPage({
  page,
  label,
  layout,
  region,
  width,
  isAnimated = false,
  onOpenQuestion,
  onReveal,
}: MarkedPageProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = width / getWidth(region);
  const intervalMs = Math.min(MARK_INTERVAL_MS, MAX_REVEAL_DURATION_MS / layout.marks.length);
  const imageFrame = {
    left: -region.left * scale,
    top: -region.top * scale,
    width: scale,
    height: layout.pageHeight * scale,
  };

  function revealMarks(): void {
    setIsLoaded(true);
    onReveal?.();
  }

  return (
    <View style={[styles.region, { width, height: getHeight(region) * scale }]}>
      <ScanImage
        path={page.imagePath}
        label={label}
        onLoad={revealMarks}
        style={[styles.image, imageFrame]}
      />
      {isLoaded &&
        layout.marks.map((mark, index) => (
          <PageMark
            key={mark.question.id}
            mark={mark}
            region={region}
            scale={scale}
            delayMs={isAnimated ? index * intervalMs : undefined}
            onPress={() => onOpenQuestion(mark.question)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ region: { overflow: 'hidden' }, image: { position: 'absolute' } });
