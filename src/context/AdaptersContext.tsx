import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type ReactNode} from 'react';
import type {Adapters} from '../adapters/types';
import {getServices, type Services} from '../services';
import {useRequiredContext} from './useRequiredContext';

const AdaptersContext = createContext<Adapters | null>(null);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Provides the adapters and the services that are built on them. */
export function AdaptersProvider({
  adapters,
  children,
}: AdaptersProviderProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={getServices(adapters).queryClient}>
        {children}
      </QueryClientProvider>
    </AdaptersContext>
  );
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersProvider');
}

export function useServices(): Services {
  return getServices(useAdapters());
}
