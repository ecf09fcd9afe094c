import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { finaliseAction, saveDraft } from '../../application/saveAction';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ScreenFooter } from '../../components/Screen';
import { useActionPrimer } from '../../hooks/actions';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { Recap } from '../shared/Recap';
import { useFilledForm } from './filledForm';
import { useForm } from './FormProvider';

export function FormFooter({ onRefused }: Readonly<{ onRefused: () => void }>): ReactNode {
  const { t } = useWording();
  const { workspace } = useUser();
  const { form, showProblems, finish } = useForm();
  const prime = useActionPrimer();
  const { content, faults } = useFilledForm();

  const save = useCommand(async (as: 'draft' | 'final') => {
    Keyboard.dismiss();
    const store = as === 'final' ? finaliseAction : saveDraft;
    const isReadable = Object.keys(faults).length === 0;
    const result = isReadable ? await store(workspace, { ...form, content }) : null;
    if (result?.kind === 'saved') {
      prime(result.action);
      return finish(result.action.localId);
    }
    if (as === 'final') showProblems();
    onRefused();
  });

  return (
    <ScreenFooter>
      <Recap content={content} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('form.saveDraft')}
          onPress={() => save.run('draft')}
        />
        <Button grow icon="check" label={t('form.finalise')} onPress={() => save.run('final')} />
      </Row>
    </ScreenFooter>
  );
}
