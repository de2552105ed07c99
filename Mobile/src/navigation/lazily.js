import { lazy, Suspense } from 'react';
import { RowPlaceholders } from '../Components/status/Placeholders';

/** A component from a module that the web build fetches only when it is needed. */
export function lazily(loadModule, name) {
  const Loading = lazy(async () => ({ default: (await loadModule())[name] }));
  return function Lazily(props) {
    return (
      <Suspense fallback={<RowPlaceholders padded />}>
        <Loading {...props} />
      </Suspense>
    );
  };
}
