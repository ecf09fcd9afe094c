import { FIELD, type FieldDef, isDosedBySpray } from '@xeira/domain';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { useWording } from '../../i18n/wording';
import { useFilledForm } from './filledForm';
import { ValueField } from './ValueField';

/** What is required or expected comes first. The rest folds away, unless it is all there is. */
export function TypeFields(): ReactNode {
  const { t } = useWording();
  const { type, flagged, content } = useFilledForm();
  const fields = type.fields.filter((field) => !field.repeats);
  const [required, optional] = partition(fields, (field) => field.required);
  const [expected, rest] = partition(
    optional,
    (field) =>
      field.expected === true || (field.key === FIELD.sprayVolume && isDosedBySpray(content.values))
  );
  const [isUnfolded, setUnfolded] = useState(rest.length === fields.length);
  if (!isUnfolded && rest.some(({ key }) => flagged[`values.${key}`])) setUnfolded(true);

  const filledCount = rest.filter(({ key }) => key in content.values).length;
  const render = (field: FieldDef): ReactNode => <ValueField key={field.key} field={field} />;
  return (
    <>
      {[...required, ...expected, ...(isUnfolded ? rest : [])].map(render)}
      {!isUnfolded && rest.length > 0 && (
        <Button
          kind="secondary"
          icon="chevron-down"
          label={filledCount > 0 ? t('form.moreFilled', { count: filledCount }) : t('form.more')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
