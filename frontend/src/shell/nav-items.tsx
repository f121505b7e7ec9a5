import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, Icon, Text, Touchable } from '@/ui';

import { SECTIONS, useSections } from './sections';

interface Props {
  style: StyleProp<ViewStyle>;
  activeStyle?: StyleProp<ViewStyle>;
  labels: 'label' | 'strong' | null;
}

export function NavItems({ style, activeStyle, labels }: Props): ReactElement[] {
  const { active, open } = useSections();
  return SECTIONS.map((section) => {
    const isActive = section === active;
    return (
      <Touchable
        key={section.title}
        role="tab"
        aria-label={section.title}
        aria-selected={isActive}
        onPress={() => open(section)}
        style={[style, isActive && activeStyle]}
      >
        <Icon
          name={isActive ? section.activeIcon : section.icon}
          color={isActive ? colors.accent : colors.textDim}
        />
        {labels && (
          <Text variant={labels} maxFontSizeMultiplier={1.5} style={isActive ? styles.active : styles.idle}>
            {section.title}
          </Text>
        )}
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  active: { color: colors.accent },
  idle: { color: colors.textDim },
});
