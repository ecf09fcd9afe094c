import type { LandLabel } from '@xeira/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { removeGroup } from '../../application/labelLand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { formatArea, landSummary } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { SPACE } from '../../theme/theme';
import { useLandChoice } from './useLandChoice';

const MEMBERS_NAMED = 30;

/** The user's saved selections whose names match a search. */
export function Groups({ matches }: Readonly<{ matches: (name: string) => boolean }>): ReactNode {
  const groups = useHolding().groups.filter(({ name }) => matches(name));
  if (groups.length === 0) return null;
  return (
    <Card style={styles.groups}>
      {groups.map((group) => (
        <Group key={group.id} group={group} />
      ))}
    </Card>
  );
}

function Group({ group: { id, name, elementRefs } }: Readonly<{ group: LandLabel }>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { workspace } = useUser();
  const open = useHolding();
  const { includes, toggle } = useLandChoice();
  const [isOpen, setOpen] = useState(false);
  const remove = useCommand(() => removeGroup(workspace, open.holding.id, id));

  return (
    <Row gap="xs">
      <Column grow>
        <ListRow
          icon="folder-outline"
          title={name}
          detail={joinParts(
            t('groups.size', { count: elementRefs.length }),
            formatArea(open.land.areaM2(elementRefs))
          )}
          checked={includes(elementRefs)}
          onPress={() => toggle(elementRefs)}
        />
      </Column>
      <IconButton
        icon="dots-vertical"
        label={t('groups.options', { name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Text>{landSummary(wording, open, elementRefs, MEMBERS_NAMED)}</Text>
          <Button
            kind="danger"
            icon="delete-outline"
            label={t('groups.remove')}
            onPress={remove.run}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  groups: { marginBottom: SPACE.m, paddingRight: 0, paddingVertical: SPACE.s },
});
