import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, Notice, Row, SCREEN_PADDING, spacing, Text } from '@/design-system';
import type { Question, Scan, ScanPage } from '@/services/scans/types';

import { MarkedPage, type MarkedPageContent } from './MarkedPage';
import { PageViewer } from './PageViewer';
import { countCheckedQuestions } from '../outcome';
import { layOutPage } from '../pageLayout';

interface PagePreviewProps {
  scan: Scan;
  page: ScanPage;
  pageIndex: number;
  onOpenQuestion: (question: Question) => void;
  onReveal: () => void;
}

export function PagePreview({
  scan,
  page,
  pageIndex,
  onOpenQuestion,
  onReveal,
}: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const layout = useMemo(
    () =>
      layOutPage(
        page,
        scan.questions.filter((question) => question.pageIndex === pageIndex),
      ),
    [page, pageIndex, scan.questions],
  );
  const content: MarkedPageContent = {
    page,
    layout,
    label: t('results.photo.page', { number: pageIndex + 1 }),
    onOpenQuestion: (question) => {
      setIsViewerOpen(false);
      onOpenQuestion(question);
    },
  };
  const checkedCount = countCheckedQuestions(scan);
  const count = scan.questions.length;

  return (
    <Card isRow style={styles.card}>
      <Row gap="xs" style={styles.caption}>
        <Text variant="caption" weight="bold" isSecondary style={styles.count}>
          {checkedCount === count
            ? t('results.summary.checked', { count })
            : t('results.summary.partlyChecked', { checkedCount, count })}
        </Text>
        <Button
          variant="link"
          icon={ZoomIn}
          label={t('results.photo.enlarge')}
          onPress={() => setIsViewerOpen(true)}
        />
      </Row>
      <View>
        <MarkedPage
          key={page.imagePath}
          {...content}
          region={layout.contentRegion}
          width={width}
          isAnimated
          onReveal={onReveal}
        />
        {!page.isReadable && (
          <View style={[StyleSheet.absoluteFill, styles.unreadable]}>
            <Notice message={t('results.photo.unreadable')} />
          </View>
        )}
      </View>
      <PageViewer isVisible={isViewerOpen} content={content} onClose={() => setIsViewerOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  caption: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  count: { flex: 1 },
  unreadable: { padding: spacing.md },
});
