import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';

import { KeyRow } from '@/features/connections';
import { Card, copyText, FieldRow, Icon, IconButton, Row, Section, SegmentedControl } from '@/ui';

import { isKeyLogin } from './site-form';
import type { SiteFormController } from './use-site-form';

const AUTH_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Private key' },
] as const;

const KEY_FOOTER =
  'The server needs the public key in ~/.ssh/authorized_keys. Enter a password only if it asks for both.';

export function LoginSection(controller: SiteFormController) {
  const { form, errors, storedLogin, changeForm, getInputProps } = controller;
  const isSftp = form.protocol === 'sftp';
  const usesKey = isKeyLogin(form);
  const key = form.key ?? storedLogin.key;
  const keepsPassword = form.password === null && storedLogin.hasPassword;
  const isPasswordOptional = usesKey || (!isSftp && form.username === '');
  const blankPasswordHint = isPasswordOptional ? 'Optional' : 'Ask when connecting';

  return (
    <Section title="Login" footer={usesKey && key ? KEY_FOOTER : undefined}>
      {isSftp && (
        <SegmentedControl
          label="Login method"
          options={AUTH_OPTIONS}
          value={form.authType}
          onChange={(authType) => changeForm({ authType })}
        />
      )}
      <Card>
        <FieldRow
          label="Username"
          placeholder={isSftp ? 'Required' : 'Anonymous'}
          autoComplete="username"
          keyboardType="email-address"
          {...getInputProps('username')}
        />
        {usesKey && (
          <KeyRow
            canGenerate
            keyName={key?.name}
            error={errors.key}
            onChange={(newKey) => changeForm({ key: newKey })}
          />
        )}
        {usesKey && key && (
          <Row
            title="Copy public key"
            subtitle={key.fingerprint}
            trailing={<Icon icon={Copy} color="accent" size={20} />}
            onPress={() => void copyText(key.publicKey, 'Public key')}
          />
        )}
        <FieldRow
          label="Password"
          isSecret
          placeholder={keepsPassword ? 'Saved' : blankPasswordHint}
          autoComplete="current-password"
          trailing={
            keepsPassword && (
              <IconButton
                icon={CircleX}
                label="Remove saved password"
                color="textSecondary"
                size={20}
                onPress={() => changeForm({ password: '' })}
              />
            )
          }
          {...getInputProps('password')}
        />
      </Card>
    </Section>
  );
}
