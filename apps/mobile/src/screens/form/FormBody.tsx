import { type ActionType, plusDays } from '@xeira/domain';
import { type ReactNode, useState } from 'react';

import { Chip } from '../../components/Chip';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useToday';
import { describeFault } from '../../i18n/faults';
import { useWording } from '../../i18n/wording';
import { HarvestWarning } from '../shared/HarvestWarning';
import { EditNotices } from './EditNotices';
import { FilledFormContext, useFilledForm, useFormReading } from './filledForm';
import { FormFooter } from './FormFooter';
import { useForm } from './FormProvider';
import { Flaggable, FormScroll } from './FormScroll';
import { LandSection } from './LandSection';
import { PointSection, StrayPointWarning } from './PointSection';
import { ProductLines, UsedBefore } from './ProductLines';
import { TypeFields } from './TypeFields';

export function FormBody({ type }: Readonly<{ type: ActionType }>): ReactNode {
  const filled = useFormReading(type);
  const [refusals, setRefusals] = useState(useForm().showsProblems ? 1 : 0);
  if (!filled) return null;
  return (
    <FilledFormContext value={filled}>
      <FormScroll refusals={refusals}>
        <EditNotices />
        <HarvestWarning content={filled.content} />
        <UsedBefore />
        <LandSection />
        <StrayPointWarning />
        <ActionDate />
        <ProductLines />
        <TypeFields />
        <PointSection />
        <Notes />
        <DiscardButton />
      </FormScroll>
      <FormFooter onRefused={() => setRefusals(refusals + 1)} />
    </FilledFormContext>
  );
}

function ActionDate(): ReactNode {
  const wording = useWording();
  const { form, change } = useForm();
  const fault = useFilledForm().flagged.date;
  const today = useToday();
  const isToday = form.date === today;
  return (
    <Flaggable isFlagged={fault !== undefined}>
      <DateField
        required
        label={wording.t('action.date')}
        value={form.date}
        error={fault && describeFault(wording, fault)}
        onChange={(date) => change({ date })}
      >
        <Chip
          label={wording.t(isToday ? 'form.yesterday' : 'form.today')}
          onPress={() => change({ date: isToday ? plusDays(today, -1) : today })}
        />
      </DateField>
    </Flaggable>
  );
}

function Notes(): ReactNode {
  const wording = useWording();
  const { form, change } = useForm();
  const fault = useFilledForm().flagged.notes;
  return (
    <Flaggable isFlagged={fault !== undefined}>
      <TextField
        multiline
        label={wording.t('action.notes')}
        value={form.notes}
        error={fault && describeFault(wording, fault)}
        onChangeText={(notes) => change({ notes })}
      />
    </Flaggable>
  );
}

function DiscardButton(): ReactNode {
  const { t } = useWording();
  const { isKept, finish } = useForm();
  if (!isKept) return null;
  return (
    <ConfirmedButton
      kind="danger"
      label={t('form.discard')}
      question={t('form.discardQuestion')}
      explanation={t('form.discardExplanation')}
      onPress={() => finish(null)}
    />
  );
}
