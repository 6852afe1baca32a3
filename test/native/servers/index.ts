export type { RealServer } from './launch-server';
export { startProftpd } from './proftpd';
export { startPureFtpd } from './pure-ftpd';
export { startDropbear, startOpenSsh } from './ssh-servers';
export { startVsftpd } from './vsftpd';
