import { getFacilityLabel } from '@chalklane/common/catalogue';
import { formatDays, formatTimeRange } from '@chalklane/common/dates';
import { groupTimings } from '@chalklane/common/listings/format';
import { joinCaption } from '@chalklane/common/text';
import { Column, Icon, MaxFontScale, Row, RowGroup, Text } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';
import { listCompareRows } from './compareRows';

const NOT_STATED = 'Not stated';

/** One line of the table. Every line has the same side padding, so that the columns align. */
export const Columns = ({ listings, renderCell }) => {
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch" style={styles.columns}>
      {listings.map((listing, index) => (
        <Column key={listing.id} fill style={styles.column}>
          {renderCell(listing, index)}
        </Column>
      ))}
    </Row>
  );
};

const LabelledRow = ({ label, note, children }) => {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={label} style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="captionStrong"
        color="muted"
        style={styles.label}
      >
        {label}
      </Text>
      {children}
      {note && (
        <Text variant="caption" color="muted" style={styles.label}>
          {note}
        </Text>
      )}
    </Column>
  );
};

/** Screen readers hear the listing's name with each value, since they don't see its column. */
const Cell = ({ listingName, cell: { value, caption, icon, iconColor }, bestLabel }) => {
  const styles = useStyles();
  const spokenText = joinCaption([value, caption, bestLabel]) || NOT_STATED;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${listingName}: ${spokenText}`}
      style={[styles.cell, bestLabel && styles.bestCell]}
    >
      {value && (
        <Row gap="xs">
          {icon && <Icon name={icon} size={14} color={iconColor} />}
          <Text variant="smallStrong">{value}</Text>
        </Row>
      )}
      {(Boolean(caption) || !value) && (
        <Text variant="caption" color={value || !caption ? 'muted' : 'text'}>
          {caption || NOT_STATED}
        </Text>
      )}
      {bestLabel && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size={14} color="success" />
          <Text variant="captionStrong" color="success">
            {bestLabel}
          </Text>
        </Row>
      )}
    </Column>
  );
};

const renderTimingCells = ({ name, timings }) =>
  groupTimings(timings.map(({ label, ...timing }) => timing)).map(({ days, start, end }) => (
    <Cell
      key={`${start}-${end}`}
      listingName={name}
      cell={{ value: formatDays(days), caption: formatTimeRange(start, end) }}
    />
  ));

const FacilityCell = ({ listing, facility }) => {
  const styles = useStyles();
  const label = getFacilityLabel(facility);
  const isOffered = listing.facilities.includes(facility);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${listing.name}: ${label}, ${isOffered ? 'yes' : 'no'}`}
      gap="xs"
      align="flex-start"
      style={styles.facility}
    >
      <Icon
        name={isOffered ? 'checkmark' : 'remove'}
        size={16}
        color={isOffered ? 'success' : 'inputBorder'}
      />
      {isOffered && <Text variant="caption">{label}</Text>}
    </Row>
  );
};

/** Lists every facility of `listings` once, the most widely offered first. */
const listFacilities = (listings) => {
  const facilities = listings.flatMap((listing) => listing.facilities);
  const countOffers = (facility) => facilities.filter((other) => other === facility).length;
  return [...new Set(facilities)].sort((first, second) => countOffers(second) - countOffers(first));
};

export const CompareTable = ({ listings }) => {
  const facilities = listFacilities(listings);
  return (
    <MaxFontScale value={maxFontScales.grid}>
      <RowGroup>
        {listCompareRows(listings).map(({ label, note, cells, bestFlags, bestLabel }) => (
          <LabelledRow key={label} label={label} note={note}>
            <Columns
              listings={listings}
              renderCell={({ name }, index) => (
                <Cell
                  listingName={name}
                  cell={cells[index]}
                  bestLabel={bestFlags?.[index] && bestLabel}
                />
              )}
            />
          </LabelledRow>
        ))}
        <LabelledRow label="Timings">
          <Columns listings={listings} renderCell={renderTimingCells} />
        </LabelledRow>
        <LabelledRow label="Facilities" note={facilities.length === 0 && NOT_STATED}>
          {facilities.map((facility) => (
            <Columns
              key={facility}
              listings={listings}
              renderCell={(listing) => <FacilityCell listing={listing} facility={facility} />}
            />
          ))}
        </LabelledRow>
      </RowGroup>
    </MaxFontScale>
  );
};

const useStyles = createStyles((colors) => ({
  columns: { paddingHorizontal: spacing.xs },
  column: { minWidth: 0 },
  row: { paddingVertical: spacing.sm },
  label: { paddingHorizontal: spacing.md, paddingVertical: 2 },
  cell: { paddingLeft: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.control },
  bestCell: { flexGrow: 1, backgroundColor: colors.successTint },
  facility: { paddingLeft: spacing.xs, paddingVertical: spacing.xs },
}));
