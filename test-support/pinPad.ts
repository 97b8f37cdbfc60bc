import { fireEvent, screen } from '@testing-library/react-native';

export function pressDigits(digits) {
  for (const digit of digits) {
    fireEvent.press(screen.getByText(digit));
  }
}
