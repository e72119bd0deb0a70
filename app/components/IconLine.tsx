import type { ReactNode } from 'react';
import type { IconName } from '../utils/icons';
import type { Tone } from '../utils/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  tone?: Tone;
  text: string;
}

export function IconLine({ icon, tone, text }: IconLineProps): ReactNode {
  return (
    <Row top>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="detail" fill>
        {text}
      </Text>
    </Row>
  );
}
