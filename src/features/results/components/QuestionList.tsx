import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Row, SCREEN_PADDING, spacing, Stack, Text } from '@/design-system';
import { isOpenMistake, isUnsure } from '@/services/scans/questions';
import type { Question, Scan } from '@/services/scans/types';

import { QuestionRow } from './QuestionRow';

interface Filter {
  name: 'toConfirm' | 'toFix' | 'all';
  questions: Question[];
}

/** The filters that hold a question, most urgent first. */
function getFilters(questions: Question[]): Filter[] {
  const filters: Filter[] = [
    { name: 'toConfirm', questions: questions.filter(isUnsure) },
    { name: 'toFix', questions: questions.filter(isOpenMistake) },
    { name: 'all', questions },
  ];
  return filters.filter((filter) => filter.questions.length > 0);
}

interface QuestionListProps {
  scan: Scan;
  /** Scrolls with the list, above its filters. */
  children: ReactNode;
  onOpenQuestion: (question: Question) => void;
}

export function QuestionList({ scan, children, onOpenQuestion }: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const [chosenName, setChosenName] = useState<Filter['name']>();
  const filters = getFilters(scan.questions);
  const activeFilter = filters.find(({ name }) => name === chosenName) ?? filters[0];
  const questions = activeFilter?.questions ?? [];

  const header = (
    <Stack gap="sm">
      {children}
      {filters.length > 1 && (
        <Row canWrap gap="xs" role="radiogroup" aria-label={t('results.list.filter')}>
          {filters.map((filter) => (
            <Chip
              key={filter.name}
              label={t(`results.list.${filter.name}`, { total: filter.questions.length })}
              isSelected={filter === activeFilter}
              onPress={() => setChosenName(filter.name)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );

  function renderQuestion({ item, index }: { item: Question; index: number }): ReactElement {
    const startsPage = scan.pages.length > 1 && questions[index - 1]?.pageIndex !== item.pageIndex;
    return (
      <Stack gap="xs" style={styles.item}>
        {startsPage && (
          <Text role="heading" variant="caption" weight="bold" isSecondary style={styles.pageHeading}>
            {t('results.photo.page', { number: item.pageIndex + 1 })}
          </Text>
        )}
        <QuestionRow question={item} onPress={() => onOpenQuestion(item)} />
      </Stack>
    );
  }

  return (
    <FlashList
      data={questions}
      keyExtractor={(question) => question.id}
      renderItem={renderQuestion}
      ListHeaderComponent={header}
      // Otherwise a change of filter scrolls to follow a row that both filters hold.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  item: { paddingTop: spacing.xs },
  pageHeading: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xxs },
});
