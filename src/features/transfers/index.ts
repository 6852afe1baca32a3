export { normalizeDownloadUrl } from './download-url';
export type { UploadSource } from './transfer-planner';
export { TransfersProvider } from './transfers-provider';
export { useTransferActions } from './use-transfer-actions';
export { TransferBar } from './views/transfer-bar';
export { useTransfersSheet } from './views/transfers-sheet';
