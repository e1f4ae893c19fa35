import type { SheetState } from './sheet';
import { useState } from 'react';

/** Returns the props for a sheet, and the function that opens it. */
export function useSheet(): [SheetState, () => void] {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
