import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Inline } from '../layout/inline';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Icon, IconBadge, type IconName } from './icon';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  subtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Chips and a date, under the subtitle. */
  meta?: ReactNode;
  figure?: string;
  caption?: string;
  /** Controls of their own, beside the pressable part and in place of the chevron. */
  trailing?: ReactNode;
  selected?: boolean;
  /** The accessible name, where the row's own text is not enough. */
  label?: string;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, tone, meta, figure, caption, trailing, selected, label, onPress } = props;
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={props.subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {meta ? <Inline style={styles.meta}>{meta}</Inline> : null}
      </View>
      {figure ? (
        <View style={styles.figure}>
          <Text variant="rowTitle">{figure}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
      ) : null}
      {onPress && !trailing && <Icon name="chevron-forward" size={16} color={colors.textDim} />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable aria-label={label} aria-current={selected} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  selected: { backgroundColor: tones.accent.fill, borderColor: colors.accent },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  words: { flex: 1, gap: 2 },
  meta: { marginTop: spacing.xs },
  figure: { alignItems: 'flex-end' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
