import type { StartListening } from '../rootReducer';

export function addTargetNotificationListeners(_startListening: StartListening): void {}
