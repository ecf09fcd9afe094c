import type { ElementRef } from '@xeira/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { useWording } from '../../i18n/wording';
import { SPACE } from '../../theme/theme';
import { useHoldingNavigation } from '../routes';

type Props = Readonly<{
  /** Asked at the tap. */
  suggestLand?: () => readonly ElementRef[];
  /** Buttons that float above it. */
  children?: ReactNode;
}>;

export function NewActionButton({ suggestLand, children }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();

  function start(): void {
    navigation.navigate('ActionForm', {
      start: { from: 'nothing', elementRefs: suggestLand?.() ?? [] },
    });
  }

  return (
    <Column gap="m" style={styles.corner}>
      {children}
      <IconButton kind="main" icon="plus" label={t('form.new')} onPress={start} />
    </Column>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: SPACE.l,
    bottom: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
