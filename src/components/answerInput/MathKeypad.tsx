import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  palette,
  Pressable,
  Row,
  shadows,
  Stack,
  tones,
  useIsCompact,
} from '@/design-system';
import type { Grade } from '@/services/api/types';

import { findVariables, selectSymbolKeys, SYMBOL_KEYS } from './symbolKeys';
import { MathText } from '../maths/MathText';

const DIGITS = [...'1234567890'];
const KEY_GAP = 6;
const KEY_HEIGHT = 54;

interface KeyProps {
  face: string;
  label: string;
  isSymbol?: boolean;
  onPress: () => void;
}

function Key({ face, label, isSymbol = false, onPress }: KeyProps): ReactElement {
  const minHeight = useIsCompact() ? MIN_TOUCH_SIZE : KEY_HEIGHT;
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.key, isSymbol && styles.symbolKey, { minHeight }]}
    >
      <View aria-hidden>
        <MathText variant={face.includes('/') ? 'caption' : 'title'} weight="bold">
          {face}
        </MathText>
      </View>
    </Pressable>
  );
}

interface MathKeypadProps {
  /** The text whose notation decides which symbol keys are offered. */
  questionText: string;
  grade: Grade;
  onInput: (input: string) => void;
}

/** Digits in two rows of five, which leaves a small phone room for the question. */
export function MathKeypad({ questionText, grade, onInput }: MathKeypadProps): ReactElement {
  const { t } = useTranslation();
  const symbolKeys = [
    ...findVariables(questionText).map((letter) => ({ input: letter, face: letter, label: letter })),
    ...selectSymbolKeys(questionText, grade).map((name) => ({
      input: SYMBOL_KEYS[name].input,
      // The dots alone look like the decimal point beside them.
      face: name === 'remainder' ? t('results.answerInput.remainderKey') : SYMBOL_KEYS[name].face,
      label: t(`results.keys.${name}`),
    })),
  ];
  return (
    <Stack style={[styles.keys, styles.keypad]}>
      <Row canWrap style={styles.keys}>
        {DIGITS.map((digit) => (
          <Key key={digit} face={digit} label={digit} onPress={() => onInput(digit)} />
        ))}
      </Row>
      {symbolKeys.length > 0 && (
        <Row canWrap align="stretch" justify="center" style={styles.keys}>
          {symbolKeys.map(({ input, face, label }) => (
            <Key key={input} isSymbol face={face} label={label} onPress={() => onInput(input)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps a slip on the last row from hitting the submit button below it.
  keypad: { paddingBottom: KEY_GAP },
  keys: { gap: KEY_GAP },
  key: {
    flexBasis: '17%',
    flexGrow: 1,
    maxWidth: '33%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
  symbolKey: { backgroundColor: tones.accent.tint },
});
