import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { usePlatform } from '../hooks/platform';
import { commonTexts, useTexts } from '../i18n';
import { Button, Column, EmptyState } from '../ui';
import { shellTexts } from './texts';

interface AppErrorBoundaryProps {
  /** Leaves the state that caused the error. */
  onBack?: () => void;
  children: ReactNode;
}

/** Drafts are in SQLite and not in component state, so unmounting the failed tree loses none of them. */
export function AppErrorBoundary({ onBack, children }: AppErrorBoundaryProps) {
  const t = useTexts(shellTexts);
  const translateCommon = useTexts(commonTexts);
  const { device } = usePlatform();

  const renderFallback = ({ resetErrorBoundary }: FallbackProps) => (
    <Column fill role="alert">
      <EmptyState
        scroll
        icon="triangle-alert"
        title={t('errorTitle')}
        message={t('errorMessage')}
        action={{ label: translateCommon('retry'), onPress: resetErrorBoundary }}
      >
        {onBack && (
          <Button
            variant="plain"
            label={translateCommon('back')}
            onPress={() => {
              onBack();
              resetErrorBoundary();
            }}
          />
        )}
      </EmptyState>
    </Column>
  );

  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={(error) => device.reportFault(error)}>
      {children}
    </ErrorBoundary>
  );
}
