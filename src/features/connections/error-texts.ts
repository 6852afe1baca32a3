import type { EngineErrorCode } from '@engine';

import type { ConnectionErrorReason } from './connection-error';

type ErrorText = readonly [title: string, message: string];

export const UNKNOWN_ERROR_TEXT: ErrorText = ['Something went wrong', 'Try again.'];

export const CONNECTION_ERROR_TEXTS: Record<ConnectionErrorReason, ErrorText> = {
  offline: ['No network', 'Connect to Wi-Fi or mobile data to reach this site.'],
  locked: ['The app is locked', 'Enter your master password to continue.'],
  site_deleted: ['Site not found', 'This site was deleted.'],
  login_cancelled: ['Login needed', 'This site has no saved login. Enter it to connect.'],
  identity_changed: [
    "The server's identity changed",
    'The connection was blocked before your login was sent. Ask your host whether they changed it.',
  ],
};

export const ENGINE_ERROR_TEXTS: Record<EngineErrorCode, ErrorText> = {
  host_not_found: ['Server not found', 'Check the spelling of the host, and your connection.'],
  connection_refused: [
    'Connection refused',
    "The server doesn't accept connections on this port. Check the port and the protocol.",
  ],
  network_unreachable: ['No network', "The server can't be reached from this network."],
  timeout: [
    "The server didn't answer",
    'It may be down, or a firewall may block it. Check the host and the port.',
  ],
  connection_lost: ['Connection lost', 'The server or the network ended the connection.'],
  data_connection_failed: [
    "Files can't get through",
    "The login worked, but a firewall blocks the data connection. Try changing the site's passive mode.",
  ],
  too_many_connections: [
    'The server is busy',
    'It allows no more connections. Close other FTP apps, or try again in a moment.',
  ],
  address_in_use: ['The port is in use', 'Another app is using this port.'],
  tls_failed: ['Encryption failed', "A secure connection to the server couldn't be set up."],
  tls_unsupported: [
    "The server doesn't offer FTPS",
    "Your login wasn't sent. Ask your host whether they support SFTP.",
  ],
  tls_required: ['The server requires encryption', "It doesn't allow plain FTP. Use FTPS."],
  tls_mode_mismatch: [
    'Wrong kind of FTPS',
    'The server seems to use the other mode of FTPS on this port.',
  ],
  protocol_mismatch: [
    'Wrong protocol',
    'The server speaks another protocol on this port. Check the protocol and the port.',
  ],
  negotiation_failed: [
    'No encryption in common',
    "The server only offers methods that this app doesn't support. Ask your host to update it.",
  ],
  shell_output: [
    "SFTP couldn't start",
    'A login script on the server, such as .bashrc, prints text. Remove that output and try again.',
  ],
  identity_rejected: [
    "The server isn't trusted",
    "Your login wasn't sent. Connect again to review the server's fingerprint.",
  ],
  login_refused: ['Login refused', "The server didn't accept the username or password."],
  not_found: ['Not found', 'The file or folder may have been moved or deleted.'],
  already_exists: ['The name is taken', 'A file or folder with this name already exists.'],
  permission_denied: ['Permission denied', "You aren't allowed to do this here."],
  invalid_name: [
    "This name can't be used",
    "It has a character that the server or the site's text encoding doesn't allow.",
  ],
  remote_disk_full: ['The server is out of space', 'Delete some files or raise the quota.'],
  local_disk_full: ['This device is out of space', 'Free some storage and try again.'],
  local_file_error: ["Couldn't use the file", "It couldn't be read or written on this device."],
  verification_failed: [
    "The transfer couldn't be verified",
    "The copy doesn't match the original. If compression is on for this site, turn it off.",
  ],
  listing_incomplete: [
    'The folder is only partly listed',
    "The server didn't list every item, so the action was stopped.",
  ],
  partial_failure: ['Some items failed', 'The other items are done.'],
  key_invalid: [
    "This isn't a private key",
    'Choose a complete key in OpenSSH, PEM, PKCS#8 or PuTTY format.',
  ],
  key_is_public: [
    'This is a public key',
    'Choose the private key. It usually has the same name without .pub.',
  ],
  key_unsupported: ["This key type isn't supported", 'Use an Ed25519, ECDSA or RSA key.'],
  passphrase_required: ['Passphrase needed', 'This key is protected by a passphrase.'],
  passphrase_wrong: ['Wrong passphrase', "The passphrase doesn't unlock this key."],
  archive_damaged: ['The archive is damaged', "It's incomplete, or isn't a ZIP file."],
  archive_encrypted: ['The archive has a password', "Protected archives can't be unzipped here."],
  archive_unsupported: [
    "This archive isn't supported",
    "It uses a ZIP feature that this app can't read.",
  ],
  archive_unsafe_path: [
    'The archive is unsafe',
    'It would write files outside its folder, so nothing was unzipped.',
  ],
  server_refused: ['The server refused', "It didn't carry out the request."],
  unsupported: ['Not supported', "The server doesn't offer this."],
  protocol_error: ['Unexpected answer', "The server sent something that this app can't read."],
  limit_exceeded: ['Too large', 'This is beyond the size or depth that the app accepts.'],
  cancelled: ['Cancelled', 'The action was stopped before it finished.'],
};
