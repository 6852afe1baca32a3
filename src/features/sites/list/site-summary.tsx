import { StyleSheet, View } from 'react-native';

import { getEncryptionGlyph, PROTOCOLS } from '@/features/connections';
import type { Bookmark } from '@/store/schema/bookmarks';
import { Badge, Text } from '@/ui';

import { formatLogin } from './site-list-items';
import { SiteTile } from './site-tile';

export function SiteSummary({ bookmark }: { bookmark: Bookmark }) {
  const { icon, color } = getEncryptionGlyph(bookmark);
  return (
    <View style={styles.summary}>
      <SiteTile name={bookmark.name} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {bookmark.name}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={1}>
          {formatLogin(bookmark)}
        </Text>
      </View>
      <Badge label={PROTOCOLS[bookmark.protocol].shortLabel} icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
