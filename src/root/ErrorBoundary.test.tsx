import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '@/services/i18n/i18n';

import { ErrorBoundary } from './ErrorBoundary';

function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = { error: new Error('render failed'), onError: jest.fn() };
  function Content() {
    if (app.error) {
      throw app.error;
    }
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary onError={app.onError} onRestart={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );
  return app;
}

test('a render error is reported', () => {
  const { error, onError } = renderCrashedApp();

  expect(onError).toHaveBeenCalledWith(error);
});

test('"Start again" remounts the app', () => {
  renderCrashedApp().error = null;

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
