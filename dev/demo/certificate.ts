import { generateKeyPairSync, randomBytes } from 'node:crypto';

import forge from 'node-forge';

/** PEM text, under the option names of `node:tls`. */
export interface Certificate {
  cert: string;
  key: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const VALIDITY_DAY_COUNT = 3650;
// GeneralName tags, RFC 5280 section 4.2.1.6.
const DNS_NAME_TAG = 2;
const IP_ADDRESS_TAG = 7;

/** Creates a self-signed certificate for `hostName`. The default also covers 127.0.0.1. */
export function createCertificate(hostName = 'localhost'): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: hostName }];
  const loopbackNames = hostName === 'localhost' ? [{ type: IP_ADDRESS_TAG, ip: '127.0.0.1' }] : [];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  // The leading 01 keeps the DER integer positive and minimal.
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_DAY_COUNT * DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    {
      name: 'subjectAltName',
      altNames: [{ type: DNS_NAME_TAG, value: hostName }, ...loopbackNames],
    },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { cert: forge.pki.certificateToPem(certificate), key: privateKey };
}
