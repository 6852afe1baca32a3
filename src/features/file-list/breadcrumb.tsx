import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, MIN_TOUCH_SIZE, Text, Touchable, type IconComponent } from '@/ui';

export interface BreadcrumbProps {
  /** Absolute for a server, relative for Local Files. `onSelect` gets paths of the same form. */
  path: string;
  rootIcon: IconComponent;
  rootLabel: string;
  onSelect: (path: string) => void;
}

export function Breadcrumb({ path, rootIcon, rootLabel, onSelect }: BreadcrumbProps) {
  const scrollRef = useRef<ScrollView>(null);
  const rootPath = path.startsWith('/') ? '/' : '';
  const segments = path.split('/').filter(Boolean);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  function selectDepth(depth: number) {
    if (depth < segments.length) onSelect(rootPath + segments.slice(0, depth).join('/'));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      <Touchable label={`Go to ${rootLabel}`} onPress={() => selectDepth(0)} style={styles.root}>
        <Icon icon={rootIcon} color="textSecondary" size={17} />
        {segments.length === 0 && (
          <Text maxFontSizeMultiplier={1.5} style={[styles.label, styles.currentLabel]}>
            {rootLabel}
          </Text>
        )}
      </Touchable>
      {segments.map((segment, index) => {
        const isCurrent = index === segments.length - 1;
        return (
          <Fragment key={index}>
            <Icon icon={ChevronRight} color="textSecondary" size={13} />
            <Touchable
              label={`Go to ${segment}`}
              hitSlop={{ left: 6, right: 6 }}
              onPress={() => selectDepth(index + 1)}
              style={styles.segment}
            >
              <Text
                color={isCurrent ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
                style={[styles.label, isCurrent && styles.currentLabel]}
              >
                {segment}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  root: {
    height: MIN_TOUCH_SIZE,
    paddingLeft: 16,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  segment: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 5, justifyContent: 'center' },
  label: { fontSize: 14 },
  currentLabel: { fontWeight: '600' },
});
