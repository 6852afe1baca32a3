import type { ReactNode } from 'react';

import { useNavigator } from '@/features/navigation';
import { FileName, Header, HEADER_FONT_SCALE, TextButton } from '@/ui';

interface EditorHeaderProps {
  name: string;
  subtitle?: string;
  action?: ReactNode;
}

export function EditorHeader({ name, subtitle, action }: EditorHeaderProps) {
  const navigator = useNavigator();
  return (
    <Header
      hasSeparator
      title={<FileName name={name} maxFontScale={HEADER_FONT_SCALE} />}
      subtitle={subtitle}
      left={<TextButton label="Cancel" onPress={() => navigator.goBack()} />}
      right={action}
    />
  );
}
