import { BottomSheet, BottomSheetView } from '@expo/ui/community/bottom-sheet';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWording } from '../i18n/wording';
import { RADIUS, SPACE, themedStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = Readonly<{ title: string; onClose: () => void; children: ReactNode }>;

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * 0.8;
  return (
    <BottomSheet
      enableDynamicSizing
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={styles.background}
    >
      <BottomSheetView>
        <ScrollView style={{ maxHeight }} keyboardShouldPersistTaps="handled">
          <SafeAreaView edges={['bottom']} style={styles.content}>
            <SheetTitle title={title} onClose={onClose} />
            {children}
          </SafeAreaView>
        </ScrollView>
      </BottomSheetView>
    </BottomSheet>
  );
}

export function SheetTitle({ title, onClose }: Omit<Props, 'children'>): ReactNode {
  const { t } = useWording();
  return (
    <Row>
      <Column grow>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  background: {
    backgroundColor: palette.ground,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: {
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.l,
  },
}));
