import { describeConformance } from '../conformance/conformance-suite';
import { startDropbear, startOpenSsh, startProftpd } from './servers';

describeConformance({ name: 'OpenSSH', startServer: () => startOpenSsh() });
describeConformance({ name: 'Dropbear', startServer: startDropbear });
describeConformance({
  name: 'ProFTPD, sftp',
  startServer: () => startProftpd({ protocol: 'sftp' }),
  canRenameLinks: false,
});
