import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldFrame';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useActionCount } from '../../hooks/actions';
import { useExport } from '../../hooks/useExport';
import { joinParts, useWording } from '../../i18n/wording';
import { MAX_PRINTED_ACTIONS } from '../../recordBook/printable';
import type { ListFilters } from './useListFilters';

type Props = Pick<ListFilters, 'filter' | 'descriptions'> & Readonly<{ onClose: () => void }>;

export function ExportSheet({ filter, descriptions, onClose }: Props): ReactNode {
  const { t } = useWording();
  const count = useActionCount(filter);
  const { run, input: format } = useExport(filter, descriptions);
  if (count === undefined) return null;

  const isTooLong = count > MAX_PRINTED_ACTIONS;
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <Text variant="strong">{joinParts(t('list.count', { count }), ...descriptions)}</Text>
      <Text ink="muted">{t('export.explanation')}</Text>
      {isTooLong && <FieldMessage error={t('export.tooLong', { limit: MAX_PRINTED_ACTIONS })} />}
      <Button
        icon="file-pdf-box"
        label={t('export.pdf')}
        disabled={count === 0 || isTooLong}
        busy={format === 'pdf'}
        onPress={() => run('pdf')}
      />
      <Button
        kind="secondary"
        icon="table"
        label={t('export.csv')}
        disabled={count === 0}
        busy={format === 'csv'}
        onPress={() => run('csv')}
      />
    </Sheet>
  );
}
