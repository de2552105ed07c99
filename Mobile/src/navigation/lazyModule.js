import { useQuery } from '@tanstack/react-query';
import { Loaded } from '../Components/status/Loaded';
import * as queryKeys from '../services/queryKeys';

/**
 * Code that the web build fetches only when it is needed. It loads as a query, so it waits for the
 * network and can be tried again. (Suspense would starve behind the placeholders' animation.)
 */
export function lazyModule(name, load) {
  function useModule() {
    return useQuery({
      queryKey: queryKeys.lazyModule(name),
      queryFn: load,
      staleTime: 'static',
      structuralSharing: false,
      networkMode: 'offlineFirst',
      retry: 2,
    });
  }

  function component(exportName) {
    return function Lazy(props) {
      const query = useModule();
      const Component = query.data?.[exportName];
      return <Loaded query={query}>{() => <Component {...props} />}</Loaded>;
    };
  }

  return { useModule, component };
}
