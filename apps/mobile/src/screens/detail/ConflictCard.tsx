import { type Action, isEditable } from '@xeira/domain';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { deleteAction } from '../../application/deleteAction';
import { typeOf } from '../../application/loadReference';
import { keepMyValues } from '../../application/resolveConflict';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { Fact } from '../../components/Fact';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/actions';
import { useIsBeingEdited } from '../../hooks/forms';
import { useHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { type FactText, typeName } from '../../i18n/actions';
import { landSummary } from '../../i18n/land';
import { useWording } from '../../i18n/wording';
import { CONCERN_SIGNS } from '../../theme/symbols';
import { useHoldingNavigation } from '../routes';
import { factsOf } from './facts';

/** What a conflict copy has that the registry's version does not, and the ways to settle it. */
export function ConflictCard({ copy }: Readonly<{ copy: Action }>): ReactNode {
  const { t } = useWording();
  const { workspace } = useUser();
  const navigation = useHoldingNavigation();
  const original = useAction(copy.conflictOf);
  const isBeingEdited = useIsBeingEdited(copy.localId);

  const keepMine = useCommand(async (theirs: Action) => {
    navigation.replace('ActionDetail', { localId: await keepMyValues(workspace, copy, theirs) });
  });
  const keepTheirs = useCommand(async ({ localId }: Action) => {
    await deleteAction(workspace, copy.localId);
    navigation.replace('ActionDetail', { localId });
  });

  if (original === undefined) return null;
  if (original === null)
    return <Notice {...CONCERN_SIGNS.conflict} text={t('conflict.originalGone')} />;
  return (
    <Column gap="s">
      <Notice
        {...CONCERN_SIGNS.conflict}
        text={t(isEditable(original) ? 'conflict.explanation' : 'conflict.originalLocked')}
      />
      <Differences mine={copy} theirs={original} />
      {isEditable(original) && !isBeingEdited && (
        <Button label={t('conflict.keepMine')} onPress={() => keepMine.run(original)} />
      )}
      <ConfirmedButton
        kind="secondary"
        label={t('conflict.keepTheirs')}
        question={t('conflict.discardQuestion')}
        explanation={t('conflict.discardExplanation')}
        onPress={() => keepTheirs.run(original)}
      />
    </Column>
  );
}

function Differences({ mine, theirs }: Readonly<{ mine: Action; theirs: Action }>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const open = useHolding();

  const describe = (action: Action): FactText[] => [
    {
      key: '_type',
      label: t('list.facet.type'),
      value: typeName(wording, typeOf(open, action.typeCode)),
    },
    {
      key: '_land',
      label: t('action.land'),
      value: landSummary(wording, open, action.elementRefs, Infinity),
    },
    ...factsOf(wording, open, action),
  ];
  const [here, there] = [describe(mine), describe(theirs)];
  const valueIn = (facts: FactText[], key: string): string =>
    facts.find((fact) => fact.key === key)?.value ?? t('conflict.empty');

  return uniqBy([...here, ...there], ({ key }) => key)
    .filter(({ key }) => valueIn(here, key) !== valueIn(there, key))
    .map(({ key, label }) => (
      <Card key={key} testID="difference">
        <Text variant="heading">{label}</Text>
        <Fact label={t('conflict.mine')} value={valueIn(here, key)} />
        <Fact label={t('conflict.theirs')} value={valueIn(there, key)} />
      </Card>
    ));
}
