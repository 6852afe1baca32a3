import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarSites } from '@/features/sites';
import { useTransfersSheet } from '@/features/transfers';
import {
  createStyles,
  getTint,
  Icon,
  MIN_TOUCH_SIZE,
  radii,
  Text,
  Touchable,
  type IconComponent,
} from '@/ui';

import { SECTIONS, type SectionSelection } from './sections';

export const SIDEBAR_WIDTH = 248;

interface SidebarItemProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  /** Present for a section, which makes the item a tab. */
  isSelected?: boolean;
}

function SidebarItem({ label, icon, onPress, isSelected }: SidebarItemProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      label={label}
      aria-selected={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon icon={icon} color="accent" />
      <Text numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Sidebar({ activeSection, onSelect }: SectionSelection) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showTransfers = useTransfersSheet();
  const [localFilesItem, ...otherItems] = SECTIONS.slice(1).map((section) => (
    <SidebarItem
      key={section.routeName}
      label={section.label}
      icon={section.icon}
      isSelected={section === activeSection}
      onPress={() => onSelect(section)}
    />
  ));
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.sites}>
        <SidebarSites />
      </View>
      <View style={styles.items}>
        {localFilesItem}
        <SidebarItem label="Transfers" icon={ArrowDownUp} onPress={showTransfers} />
        {otherItems}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
    backgroundColor: colors.background,
  },
  sites: { flex: 1 },
  items: { padding: 10 },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectedItem: { backgroundColor: getTint(colors.accent) },
  label: { flex: 1, fontWeight: '500' },
}));
