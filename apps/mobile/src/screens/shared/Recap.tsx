import { type ActionContent, FIELD, toSquareMetres } from '@xeira/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { typeOf } from '../../application/loadReference';
import { Text } from '../../components/Text';
import { useHolding } from '../../hooks/HoldingProvider';
import { describeDoses } from '../../i18n/actions';
import { formatArea, landSummary } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';

const PARCELS_NAMED = 2;

/** What Finalise is about to make final: the land, the area and the doses. */
export function Recap({ content }: Readonly<{ content: ActionContent }>): ReactNode {
  const wording = useWording();
  const open = useHolding();
  const { typeCode, elementRefs, values } = content;
  const type = typeOf(open, typeCode);
  const doses = type ? describeDoses(wording, type, values) : [];
  const stated = values[FIELD.treatedArea] ?? values[FIELD.area];
  const areaM2 =
    typeof stated === 'number' ? toSquareMetres(stated) : open.land.areaM2(elementRefs);
  return (
    <ScrollView tabIndex={0} testID="recap" style={styles.recap}>
      <Text variant="tag">
        {joinParts(
          landSummary(wording, open, elementRefs, PARCELS_NAMED),
          areaM2 > 0 && formatArea(areaM2)
        )}
      </Text>
      {doses.length > 0 && <Text variant="small">{joinParts(...doses)}</Text>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ recap: { flexGrow: 0, maxHeight: 120 } });
