import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Wifi from 'lucide-react-native/icons/wifi';

import type { IconComponent } from '@/ui';

export interface AppSection {
  routeName: string;
  label: string;
  icon: IconComponent;
  /** Whether a tablet shows the editor or the viewer beside the section. */
  hasDocumentPane: boolean;
}

export const SECTIONS: AppSection[] = [
  { routeName: '(sites)', label: 'Sites', icon: Server, hasDocumentPane: true },
  { routeName: 'local', label: 'Local Files', icon: Folder, hasDocumentPane: true },
  { routeName: 'share', label: 'Wi-Fi Share', icon: Wifi, hasDocumentPane: false },
  { routeName: 'settings', label: 'Settings', icon: Settings, hasDocumentPane: false },
];

export interface SectionSelection {
  activeSection: AppSection;
  onSelect: (section: AppSection) => void;
}
