import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({
  name,
  size = 20,
  color = colors.wine,
}: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
