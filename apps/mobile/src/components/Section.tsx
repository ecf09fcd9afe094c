import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  children,
}: Readonly<{ title: string; children?: ReactNode }>): ReactNode {
  return (
    <Column gap="s">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
