import { formatDate } from '@chalklane/common/dates';
import { joinCaption, truncateText } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, RowGroup, Section } from '../../../components/ui';

const MAX_NOTE_LENGTH = 70;

/** The leads whose follow-up date is `today` or has passed. */
export const FollowUps = ({ followUps, today }) => {
  const navigation = useNavigation();
  if (followUps.length === 0) return null;
  return (
    <Section title="Follow-ups">
      <RowGroup>
        {followUps.map(({ id, learnerName, note, followUpDate }) => (
          <ListRow
            key={id}
            leading={<Avatar name={learnerName} />}
            title={learnerName}
            subtitle={joinCaption([
              followUpDate < today ? `Since ${formatDate(followUpDate)}` : 'Today',
              truncateText(note.replace(/\s+/g, ' '), MAX_NOTE_LENGTH),
            ])}
            onPress={() => navigation.navigate('Thread', { leadId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
