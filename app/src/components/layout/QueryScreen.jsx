import { OverflowView } from './OverflowView.jsx';
import { QueryState } from './QueryState.jsx';
import { Screen } from './Screen.jsx';

/** A whole screen for a `query` that has no data. */
export function QueryScreen({ query }) {
  return (
    <Screen>
      <OverflowView>
        <QueryState query={query} />
      </OverflowView>
    </Screen>
  );
}
