import { getDateAtOffset } from '@chalklane/common/dates';
import { holidaySchema } from '@chalklane/common/schemas/attendance';
import { useState } from 'react';
import { CalendarEntryRow } from '../../components/attendance/CalendarEntryRow';
import { DateRangeFields } from '../../components/calendar/DateRangeFields';
import { FormSheet, TextField, useSchemaForm } from '../../components/forms';
import { QueryView, Screen } from '../../components/layout';
import { ListingSwitcher } from '../../components/listings/ListingSwitcher';
import { NoListingState } from '../../components/listings/NoListingState';
import { List } from '../../components/lists/List';
import { Fab, RowGroup, Section, SwitchRow } from '../../components/ui';
import { useListingScope } from '../../context/ListingScopeContext';
import { useAddCalendarEntry, useHolidays } from '../../hooks/classCalendar';
import { useResumableWrites } from '../../hooks/useResumableWrites';

const HolidaySheet = ({ listingId, today, onClose }) => {
  const form = useSchemaForm(holidaySchema, {
    kind: 'holiday',
    listingId,
    note: '',
    from: today,
    to: today,
  });
  const { listings } = useListingScope();
  const [coversAllListings, setCoversAllListings] = useState(false);
  const addEntries = useResumableWrites(useAddCalendarEntry());

  const addHoliday = (holiday) =>
    addEntries(
      coversAllListings ? listings.map(({ id }) => ({ ...holiday, listingId: id })) : [holiday],
    );

  return (
    <FormSheet title="Add a holiday" form={form} onSubmit={addHoliday} onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label="Name"
        placeholder="Diwali, summer break…"
        hint="It covers every batch. Parents see it on the calendar, and are told two days before."
      />
      <DateRangeFields form={form} />
      {listings.length > 1 && (
        <SwitchRow
          label={`Add to all ${listings.length} listings`}
          value={coversAllListings}
          onChange={setCoversAllListings}
        />
      )}
    </FormSheet>
  );
};

/** Groups `holidays`, which are latest first: those to come, soonest first, then the past by year. */
const groupHolidays = (holidays, today) => {
  const pastHolidays = holidays.filter(({ to }) => to < today);
  const years = [...new Set(pastHolidays.map(({ from }) => from.slice(0, 4)))];
  return [
    {
      id: 'upcoming',
      title: 'Coming up',
      holidays: holidays.filter(({ to }) => to >= today).reverse(),
    },
    ...years.map((year) => ({
      id: year,
      title: today.startsWith(year) ? 'Earlier this year' : year,
      holidays: pastHolidays.filter(({ from }) => from.startsWith(year)),
    })),
  ].filter((group) => group.holidays.length > 0);
};

const renderGroup = ({ item: { title, holidays } }) => (
  <Section title={title}>
    <RowGroup>
      {holidays.map((holiday) => (
        <CalendarEntryRow key={holiday.id} entry={holiday} isRemovable />
      ))}
    </RowGroup>
  </Section>
);

const ListingHolidays = ({ listing }) => {
  const query = useHolidays(listing.id);
  const [isAdding, setIsAdding] = useState(false);
  const today = getDateAtOffset(listing.utcOffsetMinutes);
  const groups = groupHolidays(query.data?.items ?? [], today);
  const openSheet = () => setIsAdding(true);
  return (
    <>
      <List
        query={query}
        items={groups}
        renderItem={renderGroup}
        hasFab
        empty={{
          icon: 'sunny-outline',
          title: 'No holidays yet',
          message: 'On a holiday no register is due, and no one’s attendance drops.',
          action: { title: 'Add a holiday', onPress: openSheet },
        }}
      />
      {groups.length > 0 && <Fab label="Add a holiday" onPress={openSheet} />}
      {isAdding && (
        <HolidaySheet listingId={listing.id} today={today} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
};

export const HolidaysScreen = () => {
  const { listingsQuery, activeListing } = useListingScope();
  return (
    <Screen title="Holidays">
      <ListingSwitcher />
      <QueryView query={listingsQuery}>
        {() => (activeListing ? <ListingHolidays listing={activeListing} /> : <NoListingState />)}
      </QueryView>
    </Screen>
  );
};
