import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row top gap="xs" role="alert">
      <Icon name="error-outline" size={20} tone="danger" />
      <Text variant="detail" tone="danger">
        {message}
      </Text>
    </Row>
  );
}
