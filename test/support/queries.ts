import type { ReactTestInstance } from 'react-test-renderer';
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

export function withinCard(nodeId: string) {
  return within(screen.getByTestId(`card-${nodeId}`));
}

export function getGatewayChip() {
  return screen.getByTestId('gateway-status');
}

/** Returns the texts that the screen reader was asked to speak. */
export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}

/** Returns the `direction` style that `element` inherits. Yoga ignores it on a `display: contents` view. */
export function getLayoutDirection(element: ReactTestInstance | null): string | undefined {
  if (!element)
    return undefined;
  const { direction, display } = StyleSheet.flatten(element.props.style) ?? {};
  return direction && display !== 'contents' ? direction : getLayoutDirection(element.parent);
}
