import { ENCODING_LABELS } from '@/features/connections';
import { Card, Row, Section, SwitchRow, useDialogs } from '@/ui';

import type { SiteFormController } from './use-site-form';

export function AdvancedSection({ form, changeForm }: SiteFormController) {
  const dialogs = useDialogs();
  const isFtp = form.protocol !== 'sftp';

  function showEncodingMenu() {
    dialogs.showActionMenu({
      title: 'Text encoding',
      actions: Object.entries(ENCODING_LABELS).map(([encoding, label]) => ({
        label,
        isChecked: encoding === form.encoding,
        onPress: () => changeForm({ encoding }),
      })),
    });
  }

  return (
    <Section title="Advanced">
      <Card>
        {isFtp && (
          <SwitchRow
            title="Passive mode"
            subtitle="Works through most firewalls"
            isOn={form.passive}
            onChange={(passive) => changeForm({ passive })}
          />
        )}
        {isFtp && (
          <SwitchRow
            title="Compression"
            subtitle="Used when the server offers MODE Z"
            isOn={form.compression}
            onChange={(compression) => changeForm({ compression })}
          />
        )}
        <Row
          title="Text encoding"
          value={ENCODING_LABELS[form.encoding]}
          hasChevron
          onPress={showEncodingMenu}
        />
      </Card>
    </Section>
  );
}
