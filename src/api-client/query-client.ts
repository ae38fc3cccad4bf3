import { QueryClient } from '@tanstack/react-query';

/** The connection monitor, not the library, decides whether the app is online. A client lasts one session. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The registry empties an entry when its listener stops, and preserves the identity of unchanged documents.
      queries: { gcTime: Infinity, structuralSharing: false, networkMode: 'always', retry: false },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
}
