import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { StudentList } from '../../../components/batches/StudentList';
import { Screen, Toolbar } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { FilterChips, SearchBar } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useListingCaption } from '../../../hooks/listingScope';
import { useStudents } from '../../../hooks/students';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'current', label: 'Current' },
  { value: 'unlinked', label: 'Not on the app' },
  { value: 'former', label: 'Former' },
];

const NO_MATCHES = {
  icon: 'search-outline',
  tone: 'muted',
  title: 'No student matches',
  message: 'Try a part of the name, or a few digits of the phone number.',
};

const EMPTY_STATES = {
  unlinked: {
    icon: 'phone-portrait-outline',
    tone: 'success',
    title: 'Nobody left to invite',
    message: 'Current students whose family is not on Chalklane appear here.',
  },
  former: {
    icon: 'exit-outline',
    tone: 'muted',
    title: 'No former students',
    message: 'Students who have left all their batches appear here.',
  },
};

export const StudentsScreen = ({ navigation }) => {
  const { listingId } = useListingScope();
  const getListingCaption = useListingCaption();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const q = useDebouncedValue(searchText.trim());
  const query = useStudents({ listingId, q, filter });

  const noStudents = EMPTY_STATES[filter] ?? {
    icon: 'people-outline',
    title: 'No students yet',
    message: 'Open a batch to add students, or to import your list.',
    action: {
      title: 'Go to batches',
      onPress: () => navigation.popTo('Tabs', { screen: 'Batches' }),
    },
  };

  return (
    <Screen title="Students">
      <ListingSwitcher allowsAll />
      <Toolbar>
        <SearchBar
          placeholder="Search by name or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      <StudentList
        query={query}
        items={query.data?.items}
        getRowProps={(student) => ({
          title: student.name,
          subtitle: joinCaption([
            student.batchNames.join(', ') || 'Former student',
            getListingCaption(student.listingId),
          ]),
          onPress: () => navigation.navigate('Student', { studentId: student.id }),
        })}
        empty={q ? NO_MATCHES : noStudents}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
};
