import type { AccessibilityActionInfo, Role } from 'react-native';
import { Platform } from 'react-native';

/** iOS has no trait for a tab. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/** iOS sends the standard actions undeclared, and would list declared ones under their English names. */
export function declareActions(...names: string[]): AccessibilityActionInfo[] | undefined {
  return Platform.OS === 'ios' ? undefined : names.map(name => ({ name }));
}
