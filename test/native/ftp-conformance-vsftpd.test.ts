import { describeConformance } from '../conformance/conformance-suite';
import { startVsftpd } from './servers';

for (const protocol of ['ftp', 'ftps_explicit', 'ftps_implicit'] as const) {
  describeConformance({
    name: `vsftpd, ${protocol}`,
    startServer: () => startVsftpd({ protocol }),
    hasPassword: false,
    canChangeMode: false,
  });
}
