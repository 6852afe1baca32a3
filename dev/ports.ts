export const PORTS = {
  preview: 8081,
  host: 8082,
  website: 8083,
  ftp: 2021,
  sftp: 2022,
  ftps_explicit: 2023,
  ftps_implicit: 2990,
};
