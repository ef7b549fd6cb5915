import {
  getFacilityIcon,
  getFacilityLabel,
  getSubcategoryLabel,
} from '@chalklane/common/catalogue';
import { formatDays, formatTimeRange, formatTimeZone } from '@chalklane/common/dates';
import {
  describeOfferingScope,
  formatFee,
  formatLabels,
  groupTimings,
} from '@chalklane/common/listings/format';
import { groupOfferings, listAllOfferings } from '@chalklane/common/listings/offerings';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/theme';
import { Card, Column, IconLine, Row, RowGroup, Section, Text } from '../../ui';

/** Each of `rows` is `{title, caption?, value?}`. It renders nothing without rows. */
const TableSection = ({ title, rows, valueColor, footnote }) =>
  rows.length > 0 && (
    <Section title={title}>
      <RowGroup>
        {rows.map((row, index) => (
          <Column key={index} style={styles.row}>
            <Row wrap justify="space-between" style={styles.cells}>
              <Text variant="bodyStrong">{row.title}</Text>
              {row.value && (
                <Text variant={valueColor ? 'bodyStrong' : 'body'} color={valueColor}>
                  {row.value}
                </Text>
              )}
            </Row>
            {Boolean(row.caption) && (
              <Text variant="small" color="muted">
                {row.caption}
              </Text>
            )}
          </Column>
        ))}
      </RowGroup>
      {Boolean(footnote) && (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      )}
    </Section>
  );

export const SubjectsSection = ({ listing }) => (
  <TableSection
    title={listing.category === 'tuition' ? 'Subjects' : 'Classes'}
    rows={groupOfferings(listAllOfferings(listing)).map((group) => ({
      title: formatLabels(group.subjects, getSubcategoryLabel),
      caption: describeOfferingScope(group),
    }))}
  />
);

export const FeesSection = ({ listing }) => (
  <TableSection
    title="Fees"
    rows={listing.feePlans.map(({ title, amount, period }) => ({
      title,
      value: formatFee(amount, listing.currency, period),
    }))}
    valueColor="success"
    footnote={`Fees are in ${listing.currency} and paid directly. Chalklane takes no commission.`}
  />
);

export const TimingsSection = ({ listing }) => (
  <TableSection
    title="Timings"
    rows={groupTimings(listing.timings).map(({ days, start, end, label }) => ({
      title: formatDays(days),
      caption: label,
      value: formatTimeRange(start, end),
    }))}
    footnote={listing.timeZone && `Shown in ${formatTimeZone(listing.timeZone)}.`}
  />
);

export const FacilitiesSection = ({ listing }) =>
  listing.facilities.length > 0 && (
    <Section title="Facilities">
      <Card>
        <Row wrap gap="md" align="flex-start">
          {listing.facilities.map((key) => (
            <IconLine
              key={key}
              icon={getFacilityIcon(key)}
              text={getFacilityLabel(key)}
              style={styles.facility}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cells: { rowGap: 0 },
  facility: { minWidth: '45%', maxWidth: '100%' },
});
