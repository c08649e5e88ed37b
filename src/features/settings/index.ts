export { createSettingsService } from './services/settings.service';
export { getTriggerRadiusM } from './services/triggerRadius';
export type * from './types';
