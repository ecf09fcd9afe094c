import { type ActionType, FIELD, type FieldDef, isDosedBySpray, plusDays } from '@xeira/domain';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/actions';
import { useToday } from '../../hooks/useToday';
import { describeStrayValues } from '../../i18n/actions';
import { describeFault, describeRefusal } from '../../i18n/faults';
import { useWording } from '../../i18n/wording';
import { CONCERN_SIGNS } from '../../theme/symbols';
import { HarvestWarning } from '../shared/HarvestWarning';
import { FilledFormContext, useFilledForm, useFormReading } from './filledForm';
import { FormFooter } from './FormFooter';
import { useForm } from './FormProvider';
import { Flaggable, FormScroll } from './FormScroll';
import { LandSection } from './LandSection';
import { PointSection, StrayPointWarning } from './PointSection';
import { ProductLines, UsedBefore } from './ProductLines';
import { ValueField } from './ValueField';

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

function EditNotices(): ReactNode {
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

/** What is required or expected comes first. The rest folds away, unless it is all there is. */
function TypeFields(): ReactNode {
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
