import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Banner } from '../../components/Banner';
import { useUnfinishedForms } from '../../hooks/forms';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { formatDay } from '../../i18n/dates';
import { joinParts, useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';

/** Offers back the form that was left, or cut off, last. */
export function UnfinishedFormNotice(): ReactNode {
  const wording = useWording();
  const navigation = useHoldingNavigation();
  const open = useHolding();
  const forms = useUnfinishedForms() ?? [];
  const [form] = forms;
  if (!form) return null;

  const type = typeOf(open, form.typeCode);
  return (
    <Banner
      tone="accent"
      icon="file-edit-outline"
      title={wording.t('form.unfinished', { count: forms.length })}
      detail={joinParts(type && typeName(wording, type), formatDay(wording.language, form.date))}
      onPress={() =>
        navigation.navigate('ActionForm', { start: { from: 'edit', localId: form.localId } })
      }
    />
  );
}
