import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { type ColorToken, RADII, SPACING, type TextVariant } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorToken;
  /** Badges that follow the title. */
  badges?: ReactNode;
  subtitle?: ReactNode;
  /** A thumbnail or an icon tile. Large text takes its space. */
  leading?: ReactNode;
  /** A short text at the end, such as a distance. With large text it moves below the subtitle. */
  value?: string;
  /** A mark at the end that cannot be pressed by itself. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A second control, beside the pressable part of the row. */
  action?: ReactNode;
  /** A second control, before the pressable part of the row. */
  leadingAction?: ReactNode;
  /** Draws the row as a card of its own, for use in a list. */
  isCard?: boolean;
}

/** The app's list row. It is a button when it has `onPress`. */
export function Row({
  title,
  titleVariant = 'name',
  titleColor,
  badges,
  subtitle,
  leading,
  value,
  trailing,
  hasChevron,
  action,
  leadingAction,
  isCard,
  style,
  ...touchableProps
}: RowProps) {
  const backgroundColor = useColors().surface;
  const isStacked = useIsStackedLayout();
  const valueText = value !== undefined && (
    <Text variant="bodyStrong" style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {badges}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
      {hasChevron && <Icon source={ChevronRight} color="textSecondary" />}
    </>
  );
  const contentStyle = [styles.content, isCard && Boolean(leading) && !isStacked && styles.contentWithLeading];

  return (
    <View style={[styles.row, isCard && [styles.card, { backgroundColor }], style]}>
      {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: RADII.card },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.padding,
    paddingVertical: SPACING.gap,
  },
  contentWithLeading: { minHeight: 66, paddingLeft: SPACING.gutter },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  value: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
  leadingAction: { paddingLeft: SPACING.gutter },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingRight: 12 },
});
