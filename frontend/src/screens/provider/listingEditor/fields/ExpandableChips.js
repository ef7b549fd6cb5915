import { toOptions } from '@chalklane/common/catalogue';
import { useState } from 'react';
import { ChipSelect } from '../../../../components/forms';
import { Button } from '../../../../components/ui';

// A button that reveals fewer chips than this takes as much room as the chips.
const MIN_HIDDEN_COUNT = 3;

/** Selects several of the catalogue's `entries`. Past `initialCount`, only selected ones show at first. */
export const ExpandableChips = ({ entries, initialCount, value, ...props }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const initialEntries = entries.filter(
    ({ key }, index) => index < initialCount || value.includes(key),
  );
  const hiddenCount = entries.length - initialEntries.length;
  const isCollapsed = !isExpanded && hiddenCount >= MIN_HIDDEN_COUNT;
  return (
    <ChipSelect
      options={toOptions(isCollapsed ? initialEntries : entries)}
      value={value}
      isMultiple
      {...props}
    >
      {isCollapsed && (
        <Button
          title={`${hiddenCount} more`}
          aria-label={`${hiddenCount} more: ${props.label}`}
          icon="chevron-down"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipSelect>
  );
};
