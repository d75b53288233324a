export * from './model/alertReconciler';
export {
  reportFailedAction,
  scheduleTestAlert,
  STATUS_DELAY_SECONDS,
} from './model/statusNotification';
export * from './model/systemStatus';
export * from './ui/PermissionBanner';
