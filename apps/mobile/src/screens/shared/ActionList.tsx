import type { Action } from '@xeira/domain';
import type { ReactElement, ReactNode } from 'react';

import { mixName } from '../../application/form/memory';
import { CardList } from '../../components/CardList';
import { Text } from '../../components/Text';
import type { ActionFilter } from '../../db/types';
import { useActionList } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { landSummary } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';
import { ActionRow } from './ActionRow';

type Props = Readonly<{ filter: ActionFilter; header?: ReactElement; empty?: ReactElement }>;

/** The open holding's actions that match a filter, newest first, a page at a time. */
export function ActionList({ filter, header, empty }: Props): ReactNode {
  const { actions, loadMore } = useActionList(filter);
  return (
    <CardList
      data={actions}
      selection={JSON.stringify(filter)}
      keyExtractor={keyOf}
      renderItem={renderAction}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={actions && empty}
    />
  );
}

const keyOf = (action: Action): string => action.localId;

const renderAction = ({ item }: { item: Action }): ReactElement => <ListedAction action={item} />;

function ListedAction({ action }: Readonly<{ action: Action }>): ReactNode {
  const navigation = useHoldingNavigation();
  const place = landSummary(useWording(), useHolding(), action.elementRefs);
  const gist = joinParts(mixName(action.values), action.notes);
  return (
    <ActionRow
      action={action}
      place={place}
      onPress={() => navigation.push('ActionDetail', { localId: action.localId })}
    >
      {gist !== '' && (
        <Text variant="small" ink="muted" numberOfLines={1}>
          {gist}
        </Text>
      )}
    </ActionRow>
  );
}
