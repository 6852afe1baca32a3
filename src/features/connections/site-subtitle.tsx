import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';

import type { Bookmark } from '@/store/schema/bookmarks';
import { HEADER_FONT_SCALE, Icon, Text, type ColorName, type IconComponent } from '@/ui';

import { PROTOCOLS } from './protocols';

interface EncryptionGlyph {
  icon: IconComponent;
  color: ColorName;
  description: string;
}

export function getEncryptionGlyph({ protocol }: Pick<Bookmark, 'protocol'>): EncryptionGlyph {
  return PROTOCOLS[protocol].isEncrypted
    ? { icon: Lock, color: 'success', description: 'encrypted' }
    : { icon: LockOpen, color: 'warning', description: 'not encrypted' };
}

/** The site's name and whether it is encrypted, for a Header. */
export function SiteSubtitle({ bookmark }: { bookmark: Bookmark }) {
  const { icon, color, description } = getEncryptionGlyph(bookmark);
  return (
    <View accessible aria-label={`${bookmark.name}, ${description}`} style={styles.subtitle}>
      <Icon icon={icon} color={color} size={12} strokeWidth={2} />
      <Text
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.name}
      >
        {bookmark.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
