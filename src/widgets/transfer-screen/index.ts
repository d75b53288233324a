export * from './model/useDataSummary';
export * from './model/useTransferTask';
export * from './ui/DataSummaryRows';
export * from './ui/TransferFailure';
export * from './ui/TransferProgressScreen';
export * from './ui/TransferResultScreen';
