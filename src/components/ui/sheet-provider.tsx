import type { PropsWithChildren, ReactNode } from 'react';
import { PortalProvider } from '@gorhom/portal';
import { useReducer } from 'react';
import { View } from 'react-native';
import { CountSheetContext } from './sheet-context';

/** Renders sheets above `children`, which screen readers cannot reach while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, countSheet] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <CountSheetContext value={countSheet}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">{children}</View>
      </PortalProvider>
    </CountSheetContext>
  );
}
