import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import '@/services/i18n/i18n';

import { AnswerInput } from './AnswerInput';

function ControlledInput({ subject = 'maths', questionText = '1/2 + 5/6 = _', initialValue = '' }) {
  const [value, setValue] = useState(initialValue);
  const inputProps = { subject, questionText, value };
  return <AnswerInput label="Answer" grade="P5" onChange={setValue} onSubmit={jest.fn()} {...inputProps} />;
}

function pressKeys(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}

test('the keypad types a mixed number', () => {
  render(<ControlledInput />);
  pressKeys('1', 'Mixed number', '1', 'Fraction', '3');
  expect(screen.getByLabelText('1 and 1 over 3')).toBeOnTheScreen();
});

test('an unfinished fraction shows a box for its denominator', () => {
  render(<ControlledInput />);
  pressKeys('4', 'Fraction');
  expect(screen.getByLabelText('4 over blank')).toBeOnTheScreen();
});

test('delete removes the last character', () => {
  render(<ControlledInput initialValue="73" />);
  pressKeys('Delete');
  expect(screen.getByTestId('answer-display')).toHaveTextContent('7');
});

test('switching to the system keyboard keeps the value', () => {
  render(<ControlledInput initialValue="12" />);
  pressKeys('Use the keyboard');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('12');
});

test('an English answer is typed without autocorrection', () => {
  render(<ControlledInput subject="english" questionText="She _ (go) home." />);
  expect(screen.getByLabelText('Answer').props).toMatchObject({ autoCorrect: false, spellCheck: false });
});
