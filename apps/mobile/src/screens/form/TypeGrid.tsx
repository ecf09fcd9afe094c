import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCountsByType } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import { typeIcon } from '../../theme/symbols';
import { SPACE } from '../../theme/theme';
import { LocationNotice } from '../shared/LocationNotice';
import { useForm } from './FormProvider';

/** Beyond this, the longest names no longer fit two to a row. */
const LARGEST_SCALE_IN_PAIRS = 1.2;

/** The types as a grid of icons, the most used first. */
export function TypeGrid(): ReactNode {
  const wording = useWording();
  const { types } = useHolding();
  const { chooseType } = useForm();
  const counts = useCountsByType();
  const flexBasis = useWindowDimensions().fontScale > LARGEST_SCALE_IN_PAIRS ? '100%' : '40%';
  if (!counts) return null;

  return (
    <ScreenBody>
      <LocationNotice />
      <Row wrap style={styles.grid}>
        {orderBy(types, [({ code }) => counts[code] ?? 0], ['desc']).map((type) => (
          <Card
            key={type.code}
            aria-label={typeName(wording, type)}
            onPress={() => chooseType(type.code)}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon name={typeIcon(type.code)} ink="accent" size={32} />
            <Text variant="strong" style={styles.name}>
              {typeName(wording, type).replace('/', ' / ')}
            </Text>
          </Card>
        ))}
      </Row>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
  },
  name: { textAlign: 'center' },
});
