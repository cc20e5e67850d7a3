import { Switch } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      titleVariant="bodyStrong"
      action={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.surface}
        />
      }
    />
  );
}
