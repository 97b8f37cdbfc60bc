import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { Row, type Tone, tones } from '@/design-system';
import { isMistake } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';

interface NoteProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  isSecondary?: boolean;
}

function Note({ icon: Icon, tone, message, isSecondary = false }: NoteProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon color={tones[tone].solid} size={20} strokeWidth={2.4} style={styles.icon} />
      <MathText weight={isSecondary ? 'regular' : 'bold'} isSecondary={isSecondary} style={styles.message}>
        {message}
      </MathText>
    </Row>
  );
}

/** The likely cause or the reason for no mark, then what has happened to the question since marking. */
export function QuestionNotes({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { mistakeExplanation, notMarkedReason } = question;
  const isNotMarked = question.verdict === 'not_marked';
  return (
    <>
      {isMistake(question) && mistakeExplanation !== null && (
        <Note icon={Lightbulb} tone="attention" message={mistakeExplanation} />
      )}
      {isNotMarked && notMarkedReason && (
        <Note icon={Info} tone="neutral" message={t(`results.notMarked.${notMarkedReason}.long`)} />
      )}
      {isNotMarked && (
        <Note isSecondary icon={UserRoundCheck} tone="accent" message={t('results.question.parentCanMark')} />
      )}
      {question.isCorrected && (
        <Note isSecondary icon={CircleCheck} tone="accent" message={t('results.question.corrected')} />
      )}
      {question.verdictSource === 'parent' && (
        <Note
          isSecondary
          icon={UserRoundCheck}
          tone="accent"
          message={t('results.question.markedByParent')}
        />
      )}
      {question.flaggedWrong && (
        <Note isSecondary icon={Flag} tone="attention" message={t('results.report.note')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 2 }, message: { flex: 1 } });
