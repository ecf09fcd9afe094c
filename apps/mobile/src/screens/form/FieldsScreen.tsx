import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import type { FormScreenProps } from '../routes';
import { FormBody } from './FormBody';
import { useForm } from './FormProvider';
import { TypeGrid } from './TypeGrid';

export function FieldsScreen({ navigation }: FormScreenProps<'Fields'>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { form, chooseType } = useForm();
  const type = typeOf(useHolding(), form.typeCode);
  const purpose = t(form.basedOn ? 'form.edit' : 'form.new');
  const goBack = (): void => navigation.goBack();

  return type ? (
    <Screen
      title={typeName(wording, type)}
      subtitle={purpose}
      onBack={goBack}
      tools={
        <IconButton
          icon="swap-horizontal"
          label={t('form.changeType')}
          onPress={() => chooseType(null)}
        />
      }
    >
      <FormBody type={type} />
    </Screen>
  ) : (
    <Screen title={purpose} subtitle={t('form.chooseType')} onBack={goBack}>
      <TypeGrid />
    </Screen>
  );
}
