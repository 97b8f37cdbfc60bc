import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { Card, PILL_RADIUS, Row, spacing, Stack, subjectColors, Text } from '@/design-system';
import { useTopicName } from '@/services/scans/useTopicName';
import type { Worksheet, WorksheetQuestion } from '@/services/worksheets/types';

import { ObjectPicture } from './ObjectPicture';

// Options or a cue in brackets after the sentence. The group keeps them in split()'s result.
const TRAILING_CUE = /\s*([(（][^(（_]+[)）])$/;

interface NumberedQuestionProps {
  number: number;
  question: WorksheetQuestion;
  subject: Worksheet['subject'];
}

function NumberedQuestion({ number, question, subject }: NumberedQuestionProps): ReactElement {
  const [text = '', cue] = subject === 'maths' ? [question.text] : question.text.split(TRAILING_CUE);
  return (
    <Row gap="sm" testID="worksheet-question" style={styles.question}>
      <Stack
        align="center"
        justify="center"
        style={[styles.number, { backgroundColor: subjectColors[subject].tint }]}
      >
        <Text variant="caption" weight="bold">
          {number}
        </Text>
      </Stack>
      <Row canWrap flex={1} style={styles.parts}>
        {question.picture && <ObjectPicture picture={question.picture} />}
        <MathText variant={question.picture ? 'title' : 'subheading'} weight="regular">
          {text}
        </MathText>
        {cue !== undefined && <Text isSecondary>{cue}</Text>}
      </Row>
    </Row>
  );
}

interface TopicSectionProps {
  worksheet: Worksheet;
  topic: Worksheet['topics'][number];
}

export function TopicSection({ worksheet, topic }: TopicSectionProps): ReactElement {
  const getTopicName = useTopicName();
  const questions = worksheet.questions.filter(({ topicCode }) => topicCode === topic.code);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {getTopicName(topic)}
      </Text>
      {questions.map((question, index) => (
        <Fragment key={index}>
          {question.instruction !== questions[index - 1]?.instruction && (
            <Text variant="caption" isSecondary>
              {question.instruction}
            </Text>
          )}
          <NumberedQuestion
            number={worksheet.questions.indexOf(question) + 1}
            question={question}
            subject={worksheet.subject}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  question: { paddingVertical: spacing.xs },
  parts: { columnGap: spacing.xs, rowGap: spacing.xxs },
  number: { minWidth: 28, minHeight: 28, borderRadius: PILL_RADIUS },
});
