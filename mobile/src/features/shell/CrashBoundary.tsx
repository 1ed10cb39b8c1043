import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

interface CrashBoundaryProps {
  onBack?(): void;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering with a way to retry or go back. */
export function CrashBoundary({ onBack, children }: CrashBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen header={<ScreenHeader title="Tidelane" onBack={onBack} />}>
          <ErrorState
            title="This screen ran into a problem"
            message="Your changes are safe."
            onRetry={() => resetErrorBoundary()}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
