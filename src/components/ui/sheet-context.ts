import { createContext } from 'react';

/** Changes the number of open sheets by the given amount. */
export const SheetCountContext = createContext<((change: 1 | -1) => void) | null>(null);
