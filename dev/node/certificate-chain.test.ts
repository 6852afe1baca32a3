import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import forge from 'node-forge';

import { verifyCertificateChain } from './certificate-chain';

interface Subject {
  name: string;
  isAuthority: boolean;
  expiresAt?: Date;
}

function issueCertificate(
  { name, isAuthority, expiresAt = new Date('2049-01-01') }: Subject,
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 1024,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: expiresAt };
  certificate.setSubject([{ name: 'commonName', value: name }]);
  certificate.setIssuer([{ name: 'commonName', value: issuer?.name ?? name }]);
  certificate.setExtensions([{ name: 'basicConstraints', cA: isAuthority }]);
  const signingKey = forge.pki.privateKeyFromPem(issuer?.privateKey ?? privateKey);
  certificate.sign(signingKey, forge.md.sha256.create());
  const pem = forge.pki.certificateToPem(certificate);
  return { name, privateKey, pem, der: Uint8Array.from(new X509Certificate(pem).raw).buffer };
}

const HOST = { name: 'ftp.example.com', isAuthority: false };
const root = issueCertificate({ name: 'Root', isAuthority: true });
const intermediate = issueCertificate({ name: 'Intermediate', isAuthority: true }, root);
const otherSite = issueCertificate({ name: 'other.example.com', isAuthority: false }, root);
const forgedRoot = issueCertificate({ name: 'Root', isAuthority: true });

test.each([
  ['a chain to a trusted root', [issueCertificate(HOST, intermediate), intermediate], true],
  ['a missing intermediate', [issueCertificate(HOST, intermediate)], false],
  ["another host's certificate", [otherSite], false],
  ['an expired leaf', [issueCertificate({ ...HOST, expiresAt: new Date('2021') }, root)], false],
  ['an issuer that is no authority', [issueCertificate(HOST, otherSite), otherSite], false],
  ['a forged root', [issueCertificate(HOST, forgedRoot), forgedRoot], false],
])('judges %s', (_case, chain, isTrusted) => {
  const certificateChain = chain.map(({ der }) => der);

  expect(verifyCertificateChain(certificateChain, HOST.name, [root.pem])).toBe(isTrusted);
});
