import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import type { DetailedPeerCertificate, TLSSocket } from 'node:tls';

import type { TlsInfo } from '@engine/native/Network.nitro';

import { createSystemError } from './system-error';

function getCertificateChain(socket: TLSSocket): Buffer[] {
  const certificates = new Set<DetailedPeerCertificate>();
  let certificate = socket.getPeerCertificate(true);
  // A self-signed certificate is its own issuer.
  while (certificate?.raw && !certificates.has(certificate)) {
    certificates.add(certificate);
    certificate = certificate.issuerCertificate;
  }
  return [...certificates].map(({ raw }) => raw);
}

function formatName(name: string | undefined): string {
  return (name ?? '').replaceAll('\n', ', ');
}

/** Node exposes no certificate for a resumed session, so `sourceInfo` supplies its fields. */
export function getTlsInfo(socket: TLSSocket, serverName: string, sourceInfo?: TlsInfo): TlsInfo {
  const protocolVersion = socket.getProtocol() ?? '';
  if (sourceInfo && socket.isSessionReused()) {
    return { ...sourceInfo, certificateChain: [], isSessionReused: true, protocolVersion };
  }
  const chain = getCertificateChain(socket);
  if (chain.length === 0) throw createSystemError('ETLS', 'the peer sent no certificate');
  const leaf = new X509Certificate(chain[0]);
  const matchedName = isIP(serverName)
    ? leaf.checkIP(serverName)
    : leaf.checkHost(serverName, { partialWildcards: false });
  return {
    certificateChain: chain.map((der) => new Uint8Array(der).buffer),
    fingerprint: leaf.fingerprint256,
    subject: formatName(leaf.subject),
    issuer: formatName(leaf.issuer),
    expiresAt: Date.parse(leaf.validTo),
    isHostNameMatched: matchedName !== undefined,
    isSessionReused: false,
    protocolVersion,
  };
}
