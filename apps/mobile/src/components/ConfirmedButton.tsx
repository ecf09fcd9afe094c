import { type ComponentProps, type ReactNode, useState } from 'react';

import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = ComponentProps<typeof Button> &
  Readonly<{
    question: string;
    explanation: string;
    /** More to weigh before answering. */
    children?: ReactNode;
  }>;

/** A button for what cannot be undone: it asks first. */
export function ConfirmedButton({ question, explanation, children, ...button }: Props): ReactNode {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  function confirm(): void {
    close();
    button.onPress();
  }

  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={question} onClose={close}>
          {children}
          <Text>{explanation}</Text>
          <Button
            kind={button.kind ? 'danger' : 'primary'}
            label={button.label}
            onPress={confirm}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
