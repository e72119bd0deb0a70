import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import { radius, spacing, type Tone } from '../utils/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName | 'spinner';
  title: string;
  text?: string;
}

export function Notice({ tone, icon = 'error-outline', title, text, children }: NoticeProps): ReactNode {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Stack gap="gutter" style={[styles.notice, { backgroundColor: tint }]}>
      <Row top gap="gutter" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        {icon === 'spinner' ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} tone={tone} />}
        <Stack fill gap="xs">
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {text && <Text variant="detail">{text}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter, borderRadius: radius.md },
});
