import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/navigation/types';
import { isScanDeleted, useScanQuery } from '@/services/scans/queries';
import { isUnsure } from '@/services/scans/questions';
import type { Question, Scan } from '@/services/scans/types';

import { QuestionDetail } from '../components/QuestionDetail';
import { ReadingForm } from '../components/ReadingForm';
import { ScanFallback } from '../components/ScanFallback';

export function QuestionScreen({ navigation, route }: ScreenProps<'Question'>): ReactElement {
  const { scanId, questionId } = route.params;
  const scanQuery = useScanQuery(scanId);
  const [confirmedQuestion, setConfirmedQuestion] = useState<Question>();
  const scan = scanQuery.data;
  const question = scan?.questions.find(({ id }) => id === questionId);

  function openQuestion({ id }: Question): void {
    setConfirmedQuestion(undefined);
    navigation.setParams({ questionId: id });
  }

  /** After the last reading, the screen stays on that question and shows its result. */
  function openNextReading({ questions }: Scan): void {
    const nextQuestion = questions.find(isUnsure);
    if (nextQuestion) {
      setConfirmedQuestion(questions.find(({ id }) => id === questionId));
      navigation.setParams({ questionId: nextQuestion.id });
    }
  }

  if (!scan || !question || isScanDeleted(scanQuery)) {
    return <ScanFallback query={scanQuery} skeletonHeights={[300, 200]} />;
  }
  const viewProps = { scan, question, onOpenQuestion: openQuestion };
  // The key resets the scroll position, the typed answer and any speech for each question.
  return isUnsure(question) ? (
    <ReadingForm
      key={question.id}
      {...viewProps}
      confirmedQuestion={confirmedQuestion}
      onConfirmed={openNextReading}
    />
  ) : (
    <QuestionDetail key={question.id} {...viewProps} />
  );
}
