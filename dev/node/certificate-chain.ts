import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { rootCertificates } from 'node:tls';

function isCurrent({ validFrom, validTo }: X509Certificate): boolean {
  return Date.parse(validFrom) <= Date.now() && Date.now() <= Date.parse(validTo);
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return (
    issuer.ca &&
    isCurrent(issuer) &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function leadsToRoot(
  certificate: X509Certificate,
  intermediates: X509Certificate[],
  roots: X509Certificate[],
): boolean {
  if (roots.some((root) => isIssuedBy(certificate, root))) return true;
  const issuer = intermediates.find((candidate) => isIssuedBy(certificate, candidate));
  if (!issuer) return false;
  const otherIntermediates = intermediates.filter((candidate) => candidate !== issuer);
  return leadsToRoot(issuer, otherIntermediates, roots);
}

/**
 * Checks the host name, dates and signatures of a DER chain against Node's root certificates.
 * Unlike a phone's trust store, it evaluates neither name constraints nor revocation.
 */
export function verifyCertificateChain(
  certificateChain: ArrayBuffer[],
  host: string,
  rootPems: readonly string[] = rootCertificates,
): boolean {
  if (certificateChain.length === 0) return false;
  const [leaf, ...intermediates] = certificateChain.map(
    (der) => new X509Certificate(Buffer.from(der)),
  );
  const matchedName = isIP(host) ? leaf.checkIP(host) : leaf.checkHost(host);
  if (matchedName === undefined || !isCurrent(leaf)) return false;
  const roots = rootPems.map((pem) => new X509Certificate(pem));
  return leadsToRoot(leaf, intermediates, roots);
}
