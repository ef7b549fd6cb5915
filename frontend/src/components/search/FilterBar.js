import { listSearchChips } from '@chalklane/common/search/searchState';
import { useState } from 'react';
import { Chip, ChipBar } from '../ui';
import { FilterSheet } from './filters/FilterSheet';

const QUICK_FILTERS = [
  { name: 'verified', value: true, label: 'Verified only' },
  { name: 'freeDemo', value: true, label: 'Free demo' },
  { name: 'mode', value: 'home_visit', label: 'Home visit' },
];

/** The filter sheet's button, a removable chip for each active filter, then one-tap filters. */
export const FilterBar = ({ search, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipBar>
        <Chip icon="options-outline" label="Filters" onPress={() => setIsSheetOpen(true)} />
        {listSearchChips(search).map(({ label, searchWithout }) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Remove ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => onChange(searchWithout)}
          />
        ))}
        <Chip
          label={`Within ${search.radius} km`}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
        {QUICK_FILTERS.filter(({ name }) => !search[name]).map(({ name, value, label }) => (
          <Chip key={name} label={label} onPress={() => onChange({ ...search, [name]: value })} />
        ))}
      </ChipBar>
      {isSheetOpen && (
        <FilterSheet search={search} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
