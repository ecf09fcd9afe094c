import { type Action, contentOf, isEditable } from '@xeira/domain';
import type { ReactNode } from 'react';

import { deleteAction } from '../../application/deleteAction';
import { typeOf } from '../../application/loadReference';
import { finaliseAction } from '../../application/saveAction';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { Row } from '../../components/Layout';
import { ScreenFooter } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useIsBeingEdited } from '../../hooks/forms';
import { useHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';
import { Recap } from '../shared/Recap';

type Props = Readonly<{ action: Action }>;

export function DetailFooter({ action }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  const { workspace } = useUser();
  const hasType = typeOf(useHolding(), action.typeCode) !== undefined;
  const isBeingEdited = useIsBeingEdited(action.localId);
  const start = { from: 'edit', localId: action.localId } as const;

  const finalise = useCommand(async () => {
    const content = contentOf(action);
    const { kind } = await finaliseAction(workspace, { ...action, basedOn: content, content });
    if (kind === 'blocked') navigation.navigate('ActionForm', { start, showProblems: true });
  });

  if (!isEditable(action)) {
    return (
      <ScreenFooter>
        <DuplicateButton action={action} />
      </ScreenFooter>
    );
  }

  // One tap would leave an unsaved edit behind, or put a conflict's work into the registry twice.
  const canFinalise = hasType && !isBeingEdited && action.conflictOf === null;
  return (
    <ScreenFooter>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="pencil-outline"
          label={t(isBeingEdited ? 'detail.resume' : 'detail.edit')}
          onPress={() => navigation.navigate('ActionForm', { start })}
        />
        {canFinalise && (
          <ConfirmedButton
            grow
            icon="check"
            label={t('form.finalise')}
            question={t('detail.finaliseQuestion')}
            explanation={t('detail.finaliseExplanation')}
            onPress={finalise.run}
          >
            <Card>
              <Recap content={action} />
            </Card>
          </ConfirmedButton>
        )}
      </Row>
    </ScreenFooter>
  );
}

/** What else can be done with a draft. */
export function DraftTools({ action }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  const toast = useToast();
  const { workspace } = useUser();

  const remove = useCommand(async () => {
    if (!(await deleteAction(workspace, action.localId))) return toast(t('refusal.not_draft'));
    toast(t('detail.deleted'));
    navigation.goBack();
  });

  if (!isEditable(action)) return null;
  return (
    <Row wrap>
      <DuplicateButton action={action} />
      <ConfirmedButton
        grow
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        question={t('detail.deleteQuestion')}
        explanation={t('detail.deleteExplanation')}
        onPress={remove.run}
      />
    </Row>
  );
}

function DuplicateButton({ action: { localId } }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  return (
    <Button
      grow
      kind="secondary"
      icon="content-copy"
      label={t('detail.duplicate')}
      onPress={() => navigation.navigate('ActionForm', { start: { from: 'duplicate', localId } })}
    />
  );
}
