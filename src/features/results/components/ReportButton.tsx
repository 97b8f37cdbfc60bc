import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { isChecked } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';

import { ReportForm } from './ReportForm';
import { ReportQuestionPicker } from './ReportQuestionPicker';

function ReportSteps({ questions, onDone }: { questions: Question[]; onDone: () => void }): ReactElement {
  const hasChoice = questions.length > 1;
  const [question, setQuestion] = useState(hasChoice ? undefined : questions[0]);
  return question ? (
    <ReportForm
      question={question}
      onChangeQuestion={hasChoice ? () => setQuestion(undefined) : undefined}
      onDone={onDone}
    />
  ) : (
    <ReportQuestionPicker questions={questions} onSelect={setQuestion} />
  );
}

/** Opens "Report a wrong mark" for one of `questions`, and renders nothing if none has a mark to report. */
export function ReportButton({ questions }: { questions: Question[] }): ReactElement | null {
  const { t } = useTranslation();
  const { archived } = useActiveChild();
  const [isOpen, setIsOpen] = useState(false);
  const checkedQuestions = questions.filter(isChecked);
  const closeSheet = (): void => setIsOpen(false);

  if (archived || checkedQuestions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={Flag} label={t('results.report.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={t('results.report.title')}
        closeLabel={t('common.close')}
        onClose={closeSheet}
      >
        <ReportSteps questions={checkedQuestions} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
