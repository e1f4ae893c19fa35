import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Uniwind } from 'uniwind';

const STYLESHEET = readFileSync(join(__dirname, '../../src/global.css'), 'utf8');

/** Returns the `--color-*` variables that `global.css` declares for `theme`. */
export function readColorTokens(theme: 'light' | 'dark') {
  const declarations = new RegExp(`@variant ${theme} \\{([^}]*)\\}`).exec(STYLESHEET)?.[1] ?? '';
  return Object.fromEntries([...declarations.matchAll(/(--color-[\w-]+): (#\w+);/g)].map(([, name, value]) => [name, value]));
}

/** Jest does not compile `global.css`, so `useCSSVariable` gets its colors from here. */
export function registerColorTokens() {
  Uniwind.updateCSSVariables('light', readColorTokens('light'));
  Uniwind.updateCSSVariables('dark', readColorTokens('dark'));
}
