import { LIMITS } from '@xeira/domain';
import { type ReactNode, useState } from 'react';

import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

type Props = Readonly<{
  title: string;
  /** A name that is there can be emptied, to remove it. */
  current?: string;
  hintFor: (name: string) => string;
  onSave: (name: string) => void;
  onClose: () => void;
}>;

export function NameSheet({ title, current = '', hintFor, onSave, onClose }: Props): ReactNode {
  const { t } = useWording();
  const [name, setName] = useState(current);
  const isTooLong = name.length > LIMITS.labelLength;

  function save(): void {
    onClose();
    onSave(name);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        label={t('common.name')}
        value={name}
        onChangeText={setName}
        hint={hintFor(name)}
        error={isTooLong ? t('fault.too_long', { limit: LIMITS.labelLength }) : undefined}
      />
      <Button
        label={t('common.save')}
        disabled={isTooLong || name.trim() === current}
        onPress={save}
      />
    </Sheet>
  );
}
