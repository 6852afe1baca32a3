import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getEncryptionGlyph, useConnections } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import type { Bookmark } from '@/store/schema/bookmarks';
import { Touchable } from '@/ui';

import { formatLogin } from './site-list-items';
import { useSiteMenu } from './use-site-menu';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Site actions' }];

interface SiteTouchableProps {
  bookmark: Bookmark;
  isSelected?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the site on a press, and its menu on a long press. */
export function SiteTouchable({ bookmark, isSelected, style, children }: SiteTouchableProps) {
  const connections = useConnections();
  const navigator = useNavigator();
  const showMenu = useSiteMenu();

  function openSite() {
    connections.forgetRefusal(bookmark.id);
    navigator.openSite(bookmark.id);
  }

  return (
    <Touchable
      label={bookmark.name}
      accessibilityHint={`${formatLogin(bookmark)}, ${getEncryptionGlyph(bookmark).description}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => showMenu(bookmark)}
      aria-selected={isSelected}
      feedback="highlight"
      onPress={openSite}
      onLongPress={() => showMenu(bookmark)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
