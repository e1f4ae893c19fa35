import type { Controllers } from '@/controllers/create-controllers';
import { createContext, use } from 'react';

export const ControllersContext = createContext<Controllers | null>(null);

export function useControllers(): Controllers {
  const controllers = use(ControllersContext);
  if (!controllers)
    throw new Error('useControllers was called outside ControllersContext');
  return controllers;
}
