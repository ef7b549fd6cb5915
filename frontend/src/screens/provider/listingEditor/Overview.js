import { listHints } from '@chalklane/common/listings/details';
import { listInvalidFields } from '@chalklane/common/listings/formChanges';
import { listMissingFields } from '@chalklane/common/listings/publishing';
import { truncateText } from '@chalklane/common/text';
import { OwnListingHeading } from '../../../components/listings/OwnListingHeading';
import { Badge, Card, ListRow, Notice, RowGroup, Section } from '../../../components/ui';
import { findSectionOfField, SECTIONS } from './sections';

const HINT_COUNT = 2;
const SUMMARY_LENGTH = 90;

/** The listing at a glance, what would improve it, and a row for each section. */
export const Overview = ({ form, fields, listing, onOpen }) => {
  const issues = [...listMissingFields(fields), ...listInvalidFields(form.getValues())];
  const unfinishedSections = issues.map(({ field }) => findSectionOfField(field));
  const hints = issues.length === 0 ? listHints(fields).slice(0, HINT_COUNT) : [];
  return (
    <>
      {listing?.status === 'taken_down' && (
        <Notice
          tone="danger"
          title="This listing was taken down"
          message="It can’t be published again. If you think that is a mistake, contact us from Settings."
        />
      )}
      <Card>
        <OwnListingHeading listing={fields} />
      </Card>
      {hints.length > 0 && (
        <Section title="Make it stronger">
          <RowGroup>
            {hints.map(({ field, title, reason }) => (
              <ListRow
                key={field}
                icon={findSectionOfField(field).icon}
                tone="warning"
                title={title}
                subtitle={reason}
                onPress={() => onOpen(findSectionOfField(field))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Sections">
        <RowGroup>
          {SECTIONS.map((section) => (
            <ListRow
              key={section.key}
              icon={section.icon}
              title={section.label}
              subtitle={truncateText(section.summarize(fields) || 'Not added yet', SUMMARY_LENGTH)}
              trailing={
                unfinishedSections.includes(section) ? (
                  <Badge label="To do" tone="warning" />
                ) : undefined
              }
              onPress={() => onOpen(section)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
};
