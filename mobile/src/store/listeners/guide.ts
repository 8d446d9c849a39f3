import type { StartListening } from '../rootReducer';

export function addGuideListeners(_startListening: StartListening): void {}
