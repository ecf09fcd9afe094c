import type { ElementRef } from '@xeira/domain';
import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { useHolding } from '../../hooks/HoldingProvider';
import { elementDetail, elementTitle } from '../../i18n/land';
import { useWording } from '../../i18n/wording';
import { ELEMENT_ICONS } from '../../theme/symbols';

type Props = Readonly<{ element: ElementRef; checked?: boolean; onPress?: () => void }>;

export function ElementRow({ element, ...control }: Props): ReactNode {
  const wording = useWording();
  const open = useHolding();
  return (
    <ListRow
      {...control}
      icon={ELEMENT_ICONS[element.kind]}
      title={elementTitle(wording, open, element)}
      detail={elementDetail(wording, open, element)}
    />
  );
}
