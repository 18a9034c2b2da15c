import { createContext, useContext } from 'react';
import type { Stores } from '../create-stores';
import type { UiPlatform } from '../platform/ui-platform';

export interface AppDependencies {
  stores: Stores;
  uiPlatform: UiPlatform;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (dependencies === null) throw new Error('AppContext has no provider above this component');
  return dependencies;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useUiPlatform(): UiPlatform {
  return useAppDependencies().uiPlatform;
}
