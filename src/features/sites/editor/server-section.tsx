import type { Protocol } from '@engine';

import { PROTOCOLS } from '@/features/connections';
import { Card, FieldRow, Section, SegmentedControl } from '@/ui';

import type { SiteFormController } from './use-site-form';

const PROTOCOL_OPTIONS = Object.entries(PROTOCOLS).map(([value, { label }]) => ({
  value: value as Protocol,
  label,
}));

export function ServerSection({ form, changeForm, getInputProps }: SiteFormController) {
  const { defaultPort, isEncrypted } = PROTOCOLS[form.protocol];

  function changeProtocol(protocol: Protocol) {
    changeForm({ protocol, port: form.port === `${defaultPort}` ? '' : form.port });
  }

  return (
    <Section
      title="Server"
      footer={isEncrypted ? undefined : 'FTP sends your password and files unencrypted.'}
    >
      <SegmentedControl
        label="Protocol"
        options={PROTOCOL_OPTIONS}
        value={form.protocol}
        onChange={changeProtocol}
      />
      <Card>
        <FieldRow
          label="Host"
          placeholder="example.com"
          keyboardType="url"
          {...getInputProps('host')}
        />
        <FieldRow
          label="Port"
          placeholder={`${defaultPort}`}
          keyboardType="number-pad"
          {...getInputProps('port')}
        />
      </Card>
    </Section>
  );
}
