import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { usePalette } from '../theme/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = Readonly<{
  tone: Tone;
  icon: IconName;
  title?: string;
  text: string;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}>;

export function Notice({ tone, icon, title, text, children }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Card role={tone === 'danger' ? 'alert' : undefined} style={{ backgroundColor }}>
      <Row gap="m" style={styles.message}>
        <Icon name={icon} ink={tone} />
        <Column grow>
          {title && (
            <Text variant="strong" ink={tone}>
              {title}
            </Text>
          )}
          <Text>{text}</Text>
        </Column>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'flex-start' } });
