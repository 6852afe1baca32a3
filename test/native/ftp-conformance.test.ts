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

for (const protocol of ['ftp', 'ftps_explicit'] as const) {
  describeConformance({
    name: `ProFTPD, ${protocol}`,
    startServer: () => startProftpd({ protocol }),
  });
  describeConformance({
    name: `ProFTPD, ${protocol}, active mode`,
    startServer: () => useActiveMode(startProftpd({ protocol })),
  });
  describeConformance({
    name: `ProFTPD, ${protocol}, MODE Z`,
    startServer: () => startProftpd({ protocol, compression: true }),
  });
  describeConformance({
    name: `Pure-FTPd, ${protocol}`,
    startServer: () => startPureFtpd({ protocol }),
  });
}

describeConformance({
  name: 'ProFTPD, ftps_explicit, TLS 1.2',
  startServer: () => startProftpd({ protocol: 'ftps_explicit', tlsVersion: 'TLSv1.2' }),
});
