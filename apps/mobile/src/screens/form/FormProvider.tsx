import { isEqual } from 'es-toolkit';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import type { OpenedForm } from '../../application/form/openForm';
import { useToast } from '../../components/Toast';
import type { ActionForm } from '../../db/types';
import { useFormKeeper } from '../../hooks/forms';
import { useHolding } from '../../hooks/HoldingProvider';
import { useFixes } from '../../hooks/location';
import { useWording } from '../../i18n/wording';
import { createRequiredContext } from '../../lib/requiredContext';
import { isAccurate, landUnderfoot } from '../../map/fixes';
import type { Fix } from '../../services/location';
import { useHoldingNavigation } from '../routes';

type FormState = Readonly<{
  form: ActionForm;
  /** For what the user does. It is stored at once, so that a killed app loses nothing. */
  change: (changes: Partial<ActionForm> | ((form: ActionForm) => ActionForm)) => void;
  /** Choosing a type is nothing worth keeping yet. */
  chooseType: (typeCode: string | null) => void;
  isKept: boolean;
  /** After the first try at Finalise, its rules are shown as the user types. */
  showsProblems: boolean;
  showProblems: () => void;
  /** Null unless a point is being sought. Then, the last fix that was not good enough. */
  seeking: Readonly<{ poorFix: Fix | null }> | null;
  /** Drops the form, and leaves for the saved action if there is one. */
  finish: (savedId: string | null) => void;
}>;

const [FormContext, useForm] = createRequiredContext<FormState>('Form');

export { useForm };

type Props = Readonly<{ opened: OpenedForm; showProblems: boolean; children: ReactNode }>;

export function FormProvider({ opened, showProblems, children }: Props): ReactNode {
  const { t } = useWording();
  const toast = useToast();
  const navigation = useHoldingNavigation();
  const { land } = useHolding();
  const { keep, discard } = useFormKeeper();

  const [form, setForm] = useState(opened.form);
  const [isKept, setKept] = useState(opened.isResumed);
  const [showsProblems, setShowsProblems] = useState(showProblems);
  const [poorFix, setPoorFix] = useState<Fix | null>(null);
  const isFinished = useRef(false);

  useEffect(() => {
    if (isKept && !isFinished.current) keep(form).catch(() => toast(t('common.failed')));
  }, [form, isKept, keep, t, toast]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isKept && !isFinished.current) toast(t('form.kept'));
      }),
    [isKept, navigation, t, toast]
  );

  // Where the phone is now says nothing about work that was begun somewhere else.
  const isSeeking = form.point === null && form.basedOn === null && !opened.isResumed;
  useFixes(isSeeking, (fix) => {
    if (!isAccurate(fix)) return setPoorFix(fix);
    const { lat, lng, accuracyM } = fix;
    const underfoot = landUnderfoot(land, fix);
    setForm((current) => ({
      ...current,
      point: current.point ?? { lat, lng, accuracyM },
      elementRefs: current.elementRefs.length > 0 || isKept ? current.elementRefs : underfoot,
    }));
  });

  const change = useCallback<FormState['change']>((changes) => {
    setForm(typeof changes === 'function' ? changes : (current) => ({ ...current, ...changes }));
    setKept(true);
  }, []);

  const state: FormState = {
    form,
    isKept,
    showsProblems,
    seeking: isSeeking ? { poorFix } : null,
    change,
    chooseType: (typeCode) => setForm((current) => ({ ...current, typeCode })),
    showProblems: () => setShowsProblems(true),
    finish(savedId) {
      if (isFinished.current) return;
      isFinished.current = true;
      // Also after a save, since a fix or a key may have stored the form again while that ran.
      discard(form.localId).catch(() => toast(t('common.failed')));
      const beneath = navigation.getState().routes.at(-2);
      const isShownBeneath =
        beneath?.name === 'ActionDetail' && isEqual(beneath.params, { localId: savedId });
      if (savedId === null || isShownBeneath) navigation.pop();
      else navigation.replace('ActionDetail', { localId: savedId });
    },
  };
  return <FormContext value={state}>{children}</FormContext>;
}
