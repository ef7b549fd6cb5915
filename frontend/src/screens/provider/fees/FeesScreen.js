import { formatMonth } from '@chalklane/common/dates';
import { sumProperty } from '@chalklane/common/fees/record';
import { useState } from 'react';
import { FeeList } from '../../../components/fees/FeeList';
import { Screen, Toolbar } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  Fab,
  FilterChips,
  IconButton,
  Row,
  SearchBar,
} from '../../../components/ui';
import { useFeeList } from '../../../hooks/fees';
import { FeeFilterSheet } from './FeeFilterSheet';
import { FeesMenu } from './FeesMenu';
import { getEmptyState } from './getEmptyState';
import { ReminderSheet } from './ReminderSheet';
import { useFeeFilters } from './useFeeFilters';

const listStatusOptions = ({ dueCount, overdueCount }) => [
  { value: 'unpaid', label: 'Unpaid', count: dueCount + overdueCount },
  { value: 'overdue', label: 'Overdue', count: overdueCount },
  { value: 'due', label: 'Due', count: dueCount },
  { value: 'paid', label: 'Paid' },
  { value: 'waived', label: 'Waived' },
  { value: 'all', label: 'All' },
];

const ActiveFilterChip = ({ label, onClear }) => (
  <Chip
    isSelected
    label={label}
    aria-label={`Remove filter: ${label}`}
    trailingIcon="close"
    onPress={onClear}
  />
);

export const FeesScreen = ({ navigation, route }) => {
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  const { filters, scope, status, batch, batches } = useFeeFilters(route.params, searchText);
  const query = useFeeList(filters);
  const closeSheet = () => setOpenSheet(null);
  const addDue = () => navigation.navigate('FeeEditor', { batchId: batch?.id });

  // The totals cover every student, so they are left out of a search for one.
  const totals = (!filters.q && query.data?.totals) || [];
  const overdueCount = sumProperty(totals, 'overdueCount');
  const canRemind = overdueCount > 0 && ['unpaid', 'overdue'].includes(status);

  return (
    <Screen title="Fees" actions={<FeesMenu scope={scope} batch={batch} />}>
      {!batch && <ListingSwitcher allowsAll />}
      <Toolbar>
        <Row gap="xs">
          <Column fill>
            <SearchBar
              placeholder="Search by student"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <IconButton
            icon="options-outline"
            label="Filter by batch or month"
            onPress={() => setOpenSheet('filters')}
          />
        </Row>
        {(batch || scope.month) && (
          <ChipGroup>
            {batch && (
              <ActiveFilterChip
                label={batch.name}
                onClear={() => navigation.setParams({ batchId: undefined })}
              />
            )}
            {scope.month && (
              <ActiveFilterChip
                label={formatMonth(scope.month)}
                onClear={() => navigation.setParams({ month: undefined })}
              />
            )}
          </ChipGroup>
        )}
      </Toolbar>
      <FilterChips
        options={listStatusOptions({ dueCount: sumProperty(totals, 'dueCount'), overdueCount })}
        value={status}
        onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
      />
      <FeeList
        query={query}
        filters={filters}
        action={
          canRemind && (
            <Button
              variant="secondary"
              size="small"
              icon="notifications-outline"
              title={`Remind ${overdueCount} overdue`}
              onPress={() => setOpenSheet('reminders')}
            />
          )
        }
        empty={getEmptyState(filters, {
          navigation,
          hasBatches: batches.length > 0,
          onAddDue: addDue,
        })}
      />
      {batches.length > 0 && <Fab label="Add a due" onPress={addDue} />}
      {openSheet === 'filters' && (
        <FeeFilterSheet
          batches={batches}
          scope={scope}
          onApply={navigation.setParams}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reminders' && <ReminderSheet scope={scope} onClose={closeSheet} />}
    </Screen>
  );
};
