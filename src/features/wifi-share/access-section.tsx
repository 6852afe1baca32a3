import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useErrorToast } from '@/features/connections';
import { Banner, Card, Row, Section, SwitchRow } from '@/ui';

import type { SharePassword } from './share-password';
import { usePasswordMenu } from './use-password-menu';
import { useShareController } from './wifi-share-provider';

function formatPassword(password: SharePassword): string {
  if (password.kind === 'generated') return password.text;
  return password.kind === 'custom' ? 'Your own' : 'Off';
}

export function AccessSection() {
  const controller = useShareController();
  const { isReadOnly, password } = useStore(controller.state);
  const showPasswordMenu = usePasswordMenu();
  const showError = useErrorToast();

  useEffect(() => {
    // A failure here happens again in `startSharing`, which reports it.
    controller.preparePassword().catch(() => {});
  }, [controller]);

  const abilities = isReadOnly ? 'view and download' : 'download, add, rename and delete';
  const isOpen = password?.kind === 'none';
  return (
    <Section footer={isOpen || isReadOnly ? undefined : `Guests can ${abilities} files.`}>
      <Card>
        <SwitchRow
          title="Read-only"
          isOn={isReadOnly}
          onChange={(isOn) => void controller.setReadOnly(isOn).catch(showError)}
        />
        <Row
          title="Password"
          value={password && formatPassword(password)}
          isValueMono={password?.kind === 'generated'}
          hasChevron
          onPress={showPasswordMenu}
        />
      </Card>
      {isOpen && (
        <Card>
          <Banner
            icon={ShieldAlert}
            message={`Anyone on this Wi-Fi can ${abilities} your files.`}
          />
        </Card>
      )}
    </Section>
  );
}
