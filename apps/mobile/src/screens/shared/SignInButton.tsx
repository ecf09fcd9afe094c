import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldFrame';
import { useObservable } from '../../hooks/useObservable';
import { useWording } from '../../i18n/wording';
import { useServices } from '../../services/services';

export function SignInButton({ label }: Readonly<{ label: string }>): ReactNode {
  const { account } = useServices();
  const { t, language } = useWording();
  const attempt = useObservable(account.state, (state) => state.attempt);
  const hasFailed = attempt !== 'none' && attempt !== 'busy';
  return (
    <>
      {hasFailed && <FieldMessage error={t(`signIn.failure.${attempt}`)} />}
      <Button
        icon="shield-account-outline"
        label={label}
        busy={attempt === 'busy'}
        onPress={() => void account.signIn(language)}
      />
    </>
  );
}
