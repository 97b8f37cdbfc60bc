import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, StateView } from '@/design-system';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.crash.restart')} onPress={onRestart} />}>
      <StateView expression="worried" title={t('common.crash.title')} hint={t('common.crash.hint')} />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  onRestart: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private readonly restartApp = (): void => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
