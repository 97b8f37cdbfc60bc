import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack, TextField } from '@/design-system';
import type { Grade } from '@/services/api/types';
import type { Subject } from '@/services/scans/subjects';
import { detectLocale } from '@/services/speech/language';

import { AnswerDisplay } from './AnswerDisplay';
import { MathKeypad } from './MathKeypad';

// The server's limit for a typed answer.
const MAX_ANSWER_LENGTH = 300;

interface AnswerInputProps {
  label: string;
  subject: Subject;
  grade: Grade;
  questionText: string;
  value: string;
  onChange: (value: string) => void;
  /** Called by the system keyboard's return key. */
  onSubmit: () => void;
}

/**
 * A maths keypad with the keys that the question needs, or the system keyboard for words.
 * The choice is made on mount, so give each question its own `key`.
 */
export function AnswerInput({
  label,
  subject,
  grade,
  questionText,
  value,
  onChange,
  onSubmit,
}: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const [initialValue] = useState(value);
  const isNumeric =
    subject === 'maths' && /[\d=]/.test(questionText + initialValue) && !detectLocale(initialValue);
  const [isKeypadShown, setIsKeypadShown] = useState(isNumeric);

  if (isKeypadShown) {
    return (
      <Stack gap="xs">
        <AnswerDisplay
          label={label}
          value={value}
          onDelete={() => onChange([...value].slice(0, -1).join(''))}
          onOpenKeyboard={() => setIsKeypadShown(false)}
        />
        <MathKeypad
          questionText={`${questionText} ${initialValue}`}
          grade={grade}
          onInput={(input) => onChange((value + input).slice(0, MAX_ANSWER_LENGTH))}
        />
      </Stack>
    );
  }
  return (
    <Stack>
      {/* Every typing aid is off: it would correct the spelling that is being marked. */}
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_ANSWER_LENGTH}
        autoFocus={isNumeric}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
      />
      {subject === 'maths' && (
        <Button
          variant="link"
          icon={Calculator}
          label={t('results.answerInput.useKeypad')}
          onPress={() => setIsKeypadShown(true)}
        />
      )}
    </Stack>
  );
}
