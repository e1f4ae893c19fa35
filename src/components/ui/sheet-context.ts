import { createContext } from 'react';

/** Changes the number of open sheets by the given amount. */
export const CountSheetContext = createContext<((change: 1 | -1) => void) | null>(null);
