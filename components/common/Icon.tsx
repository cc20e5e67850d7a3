import type { LucideIcon } from 'lucide-react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme';

export type IconSource = LucideIcon;

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`. The package's index would bundle every icon. */
  source: IconSource;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ source: Source, size = 20, color = 'text', strokeWidth = 2, isFilled }: IconProps) {
  const iconColor = useColors()[color];
  return (
    <Source
      aria-hidden
      size={size}
      color={iconColor}
      strokeWidth={strokeWidth}
      fill={isFilled ? iconColor : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
