import { describeConformance } from '../conformance/conformance-suite';
import { startPureFtpd } from './servers';

for (const protocol of ['ftp', 'ftps_explicit'] as const) {
  describeConformance({
    name: `Pure-FTPd, ${protocol}`,
    startServer: () => startPureFtpd({ protocol }),
    refusedFileNames: ['trailing space '],
    refusedDirectoryNames: ['trailing space '],
  });
}
