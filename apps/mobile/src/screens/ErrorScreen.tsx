import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../components/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          text={t('crash.text')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('crash.carryOn')} onPress={resetErrorBoundary} />
      </ScreenFooter>
    </Screen>
  );
}
