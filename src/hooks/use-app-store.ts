import type { Stores } from '@/stores/create-stores';
import type { ReadonlyStore } from '@/stores/persisted-store';
import { useStore } from 'zustand';
import { useControllers } from './use-controllers';

type States = { [Name in keyof Stores]: ReturnType<Stores[Name]['getState']> };
type ReadonlyStores = { [Name in keyof States]: ReadonlyStore<States[Name]> };

/** Subscribes to a part of a store. `selector` must return a stable value, not a new object. */
export function useAppStore<Name extends keyof States, Slice>(name: Name, selector: (state: States[Name]) => Slice): Slice {
  const stores: ReadonlyStores = useControllers().stores;
  return useStore<ReadonlyStore<States[Name]>, Slice>(stores[name], selector);
}
