import * as Haptics from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Stack } from '@/design-system';
import type { Question, Scan } from '@/services/scans/types';

import { PagePreview } from './PagePreview';

// With more pages than this, "Page 4" does not fit its segment on a small phone.
const MAX_NAMED_PAGE_COUNT = 3;

interface PageSectionProps {
  scan: Scan;
  onOpenQuestion: (question: Question) => void;
}

/** The marked photo, with a page selector when there are several. */
export function PageSection({ scan, onOpenQuestion }: PageSectionProps): ReactElement {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(scan.questions[0]?.pageIndex ?? 0);
  const hasPlayedHaptic = useRef(false);
  const page = scan.pages[pageIndex];
  const options = scan.pages.map((_, index) => ({
    value: index,
    label: t(scan.pages.length > MAX_NAMED_PAGE_COUNT ? 'results.photo.shortPage' : 'results.photo.page', {
      number: index + 1,
    }),
  }));

  function playHapticOnce(): void {
    if (!hasPlayedHaptic.current) {
      hasPlayedHaptic.current = true;
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    }
  }

  return (
    <Stack gap="xs">
      {options.length > 1 && (
        <SegmentedControl
          label={t('results.photo.pages')}
          options={options}
          value={pageIndex}
          onChange={setPageIndex}
        />
      )}
      {page && (
        <PagePreview
          scan={scan}
          page={page}
          pageIndex={pageIndex}
          onOpenQuestion={onOpenQuestion}
          onReveal={playHapticOnce}
        />
      )}
    </Stack>
  );
}
