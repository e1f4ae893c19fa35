import type { ScenarioName, ScenarioOverrides } from './scenarios';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';
import { z } from 'zod';
import { settingsRecord } from '@/stores/records';
import { SCENARIO_NAMES } from './scenarios';

export type LaunchOptions = {
  scenario?: ScenarioName;
  overrides?: ScenarioOverrides;
  isPanelHidden?: boolean;
  fontScale?: number;
};

/** What a phone does by itself, and a browser does not. */
const PREVIEW_STYLES = `
  body { user-select: none; }
  * { scrollbar-width: none; }
  input { outline: none; }
  [dir='rtl'] :is(.text-left, input) { text-align: right !important; }
  [dir='rtl'] input:placeholder-shown { direction: rtl; }
  body:has([data-testid='phone-frame']) > [style*='safe-area-inset'] { padding: 20px 0 12px !important; }
  [aria-hidden='true'].opacity-0 * { visibility: hidden !important; }
  .pointer-events-none * { pointer-events: none !important; }
  [data-testid^='list-pad'], [role='slider'] { touch-action: pan-y !important; }
`;

/** Reads the URL parameters, and removes `scenario` from the address so that a reload is an app restart. */
export function consumeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);
  const parameters = Object.fromEntries(url.searchParams);
  const settings = settingsRecord.schema.pick({ language: true, theme: true }).partial().parse(parameters);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return {
    scenario: z.enum(SCENARIO_NAMES).optional().parse(parameters.scenario),
    overrides: Object.keys(settings).length > 0 ? { settings } : {},
    isPanelHidden: parameters.panel === 'hidden',
    fontScale: z.coerce.number().optional().parse(parameters.fontScale),
  };
}

/** The Escape key stands in for Android's back button. */
function emulateBackButton(): void {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => void handlers.delete(handler) };
  };
  document.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key === 'Escape')
      [...handlers].reverse().some(handler => handler({ type: 'hardwareBackPress', timeStamp }));
  });
}

/** Stands in for the system text size. */
function emulateFontScale(fontScale: number): void {
  const root = document.documentElement;
  for (const size of ['xs', 'sm', 'base', 'lg', 'xl', '2xl', '3xl'])
    root.style.setProperty(`--text-${size}`, `calc(${getComputedStyle(root).getPropertyValue(`--text-${size}`)} * ${fontScale})`);
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
}

export function applyBrowserCorrections({ fontScale }: LaunchOptions): void {
  if (fontScale)
    emulateFontScale(fontScale);
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_STYLES }));
  emulateBackButton();
  AccessibilityInfo.sendAccessibilityEvent = view => (view as unknown as HTMLElement).focus({ preventScroll: true });

  // On a phone, an active hold keeps the list from scrolling.
  document.addEventListener('touchmove', (event) => {
    if (event.cancelable && document.querySelector('[aria-busy="true"]'))
      event.preventDefault();
  }, { passive: false });

  // On a phone, a tapped button takes no focus, which would stay behind on a covered screen.
  document.addEventListener('pointerup', () => {
    if (document.activeElement instanceof HTMLElement && !(document.activeElement instanceof HTMLInputElement))
      document.activeElement.blur();
  });
}
