import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import type { Tone } from '../utils/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'neutral', color }: IconProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color ?? tones[tone].ink} />
    </View>
  );
}
