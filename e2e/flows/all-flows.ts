import { deviceFlows } from './device-flows';
import { settingsFlows } from './settings-flows';
import { setupFlows } from './setup-flows';
import { voiceFlows } from './voice-flows';

export const allFlows = [...setupFlows, ...deviceFlows, ...voiceFlows, ...settingsFlows];
