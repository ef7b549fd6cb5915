import { summarizeSearch } from '@chalklane/common/search/searchState';
import { useSearchResults } from '../../hooks/search';
import { ListingCard } from '../listings/ListingCard';
import { List } from '../lists/List';
import { Row, Text } from '../ui';
import { describeEmptyResults } from './describeEmptyResults';
import { formatResultCount } from './formatResultCount';
import { SortButton } from './SortButton';

export const ResultList = ({ point, search, onChange }) => {
  const resultsQuery = useSearchResults(point, search);
  const { total, widerRadius } = resultsQuery.data ?? {};
  const searchSummary = summarizeSearch(search);

  const header = total ? (
    <Row justify="space-between">
      <Text role="heading" aria-level={1} variant="small" color="muted">
        <Text variant="smallStrong">{formatResultCount(total)}</Text> within {search.radius} km
      </Text>
      <SortButton sort={search.sort} onChange={(sort) => onChange({ ...search, sort })} />
    </Row>
  ) : undefined;

  return (
    <List
      // A new search starts at the top of a new list.
      key={JSON.stringify([point, search])}
      query={resultsQuery}
      header={header}
      empty={describeEmptyResults({ search, widerRadius, onChange })}
      renderItem={({ item }) => <ListingCard listing={item} searchSummary={searchSummary} />}
    />
  );
};
