import { Toolbar } from '../layout/Page';
import { Segments } from './Segments';

/** Switches between a page's views, from above its list. */
export function ViewSwitch(segments) {
  return (
    <Toolbar>
      <Segments label="Show" {...segments} />
    </Toolbar>
  );
}
