import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 100;

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the trailing edge, which wraps below the titles when space runs out. */
  value?: string | ReactElement;
  /** Replaces the chevron. It is outside the row's button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        </View>
        {typeof value === 'string' ? (
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 1 },
  value: { flexShrink: 1 },
});
