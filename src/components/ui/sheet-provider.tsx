import type { PropsWithChildren, ReactNode } from 'react';
import { PortalProvider } from '@gorhom/portal';
import { useReducer } from 'react';
import { View } from 'react-native';
import { SheetCountContext } from './sheet-context';

/** Renders sheets above `children`, which screen readers cannot reach while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, adjustSheetCount] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <SheetCountContext value={adjustSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">{children}</View>
      </PortalProvider>
    </SheetCountContext>
  );
}
