import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuestionCrop } from '@/components/questions/QuestionCrop';
import { WatchLessonButton } from '@/components/questions/WatchLessonButton';
import { Button, Card, spacing } from '@/design-system';

import { AnswerComparison } from './AnswerComparison';
import { QuestionFrame, type QuestionViewProps } from './QuestionFrame';
import { QuestionNotes } from './QuestionNotes';
import { QuestionPrompt } from './QuestionPrompt';
import { SolutionSteps } from './SolutionSteps';

export function QuestionDetail(props: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scan, question } = props;
  const askWhyButton = (
    <Button
      icon={MessageCircle}
      label={t('results.actions.askWhy')}
      onPress={() => navigation.navigate('Tutor', { scanId: scan.id, questionId: question.id })}
    />
  );
  return (
    <QuestionFrame
      {...props}
      action={askWhyButton}
      secondaryAction={<WatchLessonButton topic={question.topic} />}
    >
      <Card style={styles.card}>
        <QuestionPrompt question={question} subject={scan.subject} />
        <QuestionCrop cropPath={question.cropPath} />
        <AnswerComparison question={question} />
        <QuestionNotes question={question} />
      </Card>
      {question.steps.length > 0 && <SolutionSteps steps={question.steps} />}
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
