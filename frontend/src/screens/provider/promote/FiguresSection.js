import { PROMOTION_DAY_COUNT } from '@chalklane/common/schemas/promotion';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { BarChart } from '../../../components/charts/BarChart';
import { Card, Column, Notice, Section, StatGrid, StatTile, Text } from '../../../components/ui';

const DAYS_PER_BAR = 6;

const FIGURES = [
  { field: 'viewCount', icon: 'eye-outline', tone: 'tuition', singular: 'View', plural: 'Views' },
  {
    field: 'shortlistCount',
    icon: 'heart-outline',
    tone: 'hobby',
    singular: 'Shortlist',
    plural: 'Shortlists',
  },
  {
    field: 'enquiryCount',
    icon: 'chatbubbles-outline',
    tone: 'fitness',
    singular: 'Enquiry',
    plural: 'Enquiries',
  },
  {
    field: 'enrolmentCount',
    icon: 'school-outline',
    tone: 'success',
    singular: 'Enrolment',
    plural: 'Enrolments',
  },
];

const formatNumber = (count) => count.toLocaleString('en-IN');

const listBars = (dailyViews) =>
  Array.from({ length: dailyViews.length / DAYS_PER_BAR }, (_, barIndex) => {
    const days = dailyViews.slice(barIndex * DAYS_PER_BAR, (barIndex + 1) * DAYS_PER_BAR);
    const value = days.reduce((sum, { viewCount }) => sum + viewCount, 0);
    return {
      label: format(parseISO(days[0].date), 'd MMM'),
      value,
      valueLabel: formatNumber(value),
    };
  });

export const FiguresSection = ({ promotion }) => (
  <Section title={`Last ${PROMOTION_DAY_COUNT} days`}>
    <StatGrid>
      {FIGURES.map(({ field, singular, plural, ...tileProps }) => (
        <StatTile
          key={field}
          value={formatNumber(promotion[field])}
          label={promotion[field] === 1 ? singular : plural}
          {...tileProps}
        />
      ))}
    </StatGrid>
    {promotion.viewCount > 0 ? (
      <Card>
        <Column>
          <Text variant="bodyStrong">Views over time</Text>
          <Text variant="small" color="muted">
            Each bar is {DAYS_PER_BAR} days, from the date shown
          </Text>
        </Column>
        <BarChart title="Views over time" tone="tuition" bars={listBars(promotion.dailyViews)} />
      </Card>
    ) : (
      <Notice
        icon="bulb-outline"
        title="No views yet"
        message="Share your link with the parents you know, and in your building or school groups."
      />
    )}
    <Text variant="caption" color="muted">
      Views in the app and on the web count each person once a day, and leave you out. Nobody can
      pay to rank higher on Chalklane.
    </Text>
  </Section>
);
