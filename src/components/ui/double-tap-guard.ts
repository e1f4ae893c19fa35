import { createContext, use, useLayoutEffect } from 'react';

export type DoubleTapGuard = {
  /** Briefly blocks touches around the last tap, whose control is being replaced by another. */
  blockLastTap: () => void;
  unblockTaps: () => void;
};

export const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);

/** Keeps the second tap of a double tap from reaching what appears when `contentKey` changes. */
export function useDoubleTapGuard(contentKey: unknown): void {
  const guard = use(DoubleTapGuardContext);
  useLayoutEffect(() => () => guard?.blockLastTap(), [guard, contentKey]);
}
