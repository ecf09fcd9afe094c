import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../components/Screen';
import { useWording } from '../i18n/wording';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWording();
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
