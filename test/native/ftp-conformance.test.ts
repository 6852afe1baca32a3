import { describeConformance } from '../conformance/conformance-suite';
import { type RealServer, startProftpd, startPureFtpd, startVsftpd } from './servers';

async function useActiveMode(startingServer: Promise<RealServer>) {
  const server = await startingServer;
  return { ...server, sessionOptions: { ...server.sessionOptions, passive: false } };
}

for (const protocol of ['ftp', 'ftps_explicit', 'ftps_implicit'] as const) {
  describeConformance({
    name: `vsftpd, ${protocol}`,
    startServer: () => startVsftpd({ protocol }),
    hasPassword: false,
    canChangeMode: false,
  });
}

const PROFTPD_FEATURES = { refusedDirectoryNames: ['glob*?'] };

for (const protocol of ['ftp', 'ftps_explicit'] as const) {
  describeConformance({
    name: `ProFTPD, ${protocol}`,
    startServer: () => startProftpd({ protocol }),
    ...PROFTPD_FEATURES,
  });
  describeConformance({
    name: `Pure-FTPd, ${protocol}`,
    startServer: () => startPureFtpd({ protocol }),
    refusedFileNames: ['trailing space '],
    refusedDirectoryNames: ['trailing space '],
  });
}

describeConformance({
  name: 'ProFTPD, ftp, MODE Z',
  startServer: () => startProftpd({ protocol: 'ftp', compression: true }),
  ...PROFTPD_FEATURES,
});

describeConformance({
  name: 'ProFTPD, ftps_explicit, TLS 1.2, active mode',
  startServer: () =>
    useActiveMode(startProftpd({ protocol: 'ftps_explicit', tlsVersion: 'TLSv1.2' })),
  ...PROFTPD_FEATURES,
});
