import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { artwork } from '../design/artwork';
import { logError } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Services live outside React, so a running tour continues while this fallback is shown. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    logError('Rendering', error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen color="background">
      <EmptyState
        illustration={artwork.emptyRoutes}
        title={t('renderFailure.title')}
        message={t('renderFailure.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
