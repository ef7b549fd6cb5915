import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../forms';
import { Chip, ChipGroup } from '../../ui';

const MAX_UNCOLLAPSED_COUNT = 12;
const COLLAPSED_COUNT = 8;

/** Selects at most one of the catalogue `entries`. A long list starts collapsed. */
export const OptionFilter = ({ form, name, label, entries, onChange }) => {
  const { field } = useController({ control: form.control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && entries.length > MAX_UNCOLLAPSED_COUNT;
  const visibleEntries = isCollapsed
    ? entries.filter(({ key }, index) => index < COLLAPSED_COUNT || key === field.value)
    : entries;

  const toggleEntry = (key) => {
    field.onChange(key === field.value ? null : key);
    onChange?.();
  };

  return (
    <Field label={label}>
      <ChipGroup role="group" aria-label={label}>
        {visibleEntries.map((entry) => (
          <Chip
            key={entry.key}
            role="checkbox"
            label={entry.label}
            icon={entry.icon}
            isSelected={entry.key === field.value}
            onPress={() => toggleEntry(entry.key)}
          />
        ))}
        {isCollapsed && (
          <Chip
            label={`${entries.length - visibleEntries.length} more`}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Field>
  );
};
