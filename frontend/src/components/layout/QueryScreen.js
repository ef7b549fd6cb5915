import { hasUsableData, QueryStatus } from './QueryView';
import { Screen } from './Screen';

/** For a screen whose header or form needs the data: `children(data)` renders its own Screen. */
export const QueryScreen = ({ title, query, children }) => {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
};
