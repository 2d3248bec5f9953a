import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: 1000, retry: false, networkMode: 'always' },
  },
});

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Preview />
  </QueryClientProvider>
);
