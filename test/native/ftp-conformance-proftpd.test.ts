import { describeConformance } from '../conformance/conformance-suite';
import { type RealServer, startProftpd } from './servers';

async function startInActiveMode() {
  const server = await startProftpd({ protocol: 'ftps_explicit', tlsVersion: 'TLSv1.2' });
  return { ...server, sessionOptions: { ...server.sessionOptions, passive: false } };
}

const CONFIGURATIONS: Record<string, () => Promise<RealServer>> = {
  ftp: () => startProftpd({ protocol: 'ftp' }),
  'ftp, MODE Z': () => startProftpd({ protocol: 'ftp', compression: true }),
  'ftps_explicit, TLS 1.3': () =>
    startProftpd({ protocol: 'ftps_explicit', tlsVersion: 'TLSv1.3' }),
  'ftps_explicit, TLS 1.2, active mode': startInActiveMode,
};

for (const [name, startServer] of Object.entries(CONFIGURATIONS)) {
  describeConformance({ name: `ProFTPD, ${name}`, startServer, refusedDirectoryNames: ['glob*?'] });
}
