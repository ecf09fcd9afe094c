import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/actions';
import { describeStrayValues } from '../../i18n/actions';
import { describeRefusal } from '../../i18n/faults';
import { useWording } from '../../i18n/wording';
import { CONCERN_SIGNS } from '../../theme/symbols';
import { useFilledForm } from './filledForm';
import { useForm } from './FormProvider';

/** What to know about an existing action before saving it again. */
export function EditNotices(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { form } = useForm();
  const { type } = useFilledForm();
  const action = useAction(form.basedOn && form.localId);
  if (!action) return null;

  const stray =
    action.typeCode === type.code ? describeStrayValues(wording, type, action.values) : [];
  return (
    <>
      {action.syncError && (
        <Notice
          {...CONCERN_SIGNS.rejected}
          title={t('detail.refused')}
          text={describeRefusal(wording, type, action.syncError)}
        />
      )}
      {action.conflictOf !== null && (
        <Notice {...CONCERN_SIGNS.conflict} text={t('conflict.savesAsNew')} />
      )}
      {stray.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text={t('form.strayValues', { values: stray.map(({ value }) => value).join(', ') })}
        />
      )}
    </>
  );
}
