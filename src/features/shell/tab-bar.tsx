import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, Icon, Text, Touchable } from '@/ui';

import { SECTIONS, type SectionSelection } from './sections';

export function TabBar({ activeSection, onSelect }: SectionSelection) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {SECTIONS.map((section) => {
        const color = section === activeSection ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={section.routeName}
            role="tab"
            label={section.label}
            aria-selected={section === activeSection}
            onPress={() => onSelect(section)}
            style={styles.tab}
          >
            <Icon icon={section.icon} color={color} size={24} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={section !== activeSection && styles.inactiveLabel}
            >
              {section.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 3 },
  inactiveLabel: { fontWeight: '500' },
}));
