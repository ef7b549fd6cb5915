import { formatPhone } from '@chalklane/common/phone';
import { useState } from 'react';
import { ShortcutBar } from '../../../components/batches/ShortcutBar';
import { QueryView, Screen, ScrollBody } from '../../../components/layout';
import { Avatar, Card, Column, Divider, Row, Section, Text } from '../../../components/ui';
import { useBatches } from '../../../hooks/batches';
import { useListingCaption } from '../../../hooks/listingScope';
import { useStudent } from '../../../hooks/students';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { AppAccessCard } from './AppAccessCard';
import { EditStudentSheet } from './EditStudentSheet';
import { EnrolmentCard } from './EnrolmentCard';
import { JoinBatchSheet } from './PlacementSheets';

const ProfileCard = ({ navigation, student }) => {
  const { name, phone, leadId } = student;
  const openUrl = useOpenUrl();
  const [isEditing, setIsEditing] = useState(false);
  const shortcuts = [
    phone && { label: 'Call', icon: 'call-outline', onPress: () => openUrl(`tel:${phone}`) },
    leadId && {
      label: 'Message',
      icon: 'chatbubble-outline',
      tone: 'tuition',
      onPress: () => navigation.navigate('Thread', { leadId }),
    },
    {
      label: 'Fees',
      icon: 'wallet-outline',
      tone: 'success',
      onPress: () => navigation.navigate('StudentFees', { studentId: student.id }),
    },
    { label: 'Edit', icon: 'create-outline', tone: 'language', onPress: () => setIsEditing(true) },
  ];
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} size={64} />
        <Column fill>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="muted" selectable>
            {phone ? formatPhone(phone) : 'No phone number'}
          </Text>
        </Column>
      </Row>
      <Divider />
      <ShortcutBar shortcuts={shortcuts} />
      {isEditing && <EditStudentSheet student={student} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

const EnrolmentSection = ({ student, batches }) => {
  const [isJoining, setIsJoining] = useState(false);
  const isEnrolledIn = ({ id }) =>
    student.enrolments.some(({ batchId, status }) => batchId === id && status === 'active');
  const openBatches = batches.filter(
    (batch) => batch.listingId === student.listingId && !batch.archived && !isEnrolledIn(batch),
  );
  return (
    <Section
      title="Batches"
      action={
        openBatches.length > 0 && { title: 'Add to a batch', onPress: () => setIsJoining(true) }
      }
    >
      {student.enrolments.map((enrolment) => {
        const batch = batches.find(({ id }) => id === enrolment.batchId);
        const cardProps = { student, enrolment, batch, openBatches };
        return batch && <EnrolmentCard key={enrolment.id} {...cardProps} />;
      })}
      {isJoining && (
        <JoinBatchSheet
          title="Add to a batch"
          student={student}
          batches={openBatches}
          onClose={() => setIsJoining(false)}
        />
      )}
    </Section>
  );
};

export const StudentScreen = ({ navigation, route }) => {
  const query = useStudent(route.params.studentId);
  const batchesQuery = useBatches();
  const getListingCaption = useListingCaption();
  return (
    <Screen title="Student" subtitle={getListingCaption(query.data?.listingId)}>
      <ScrollBody query={query}>
        <QueryView query={query}>
          {(student) => (
            <>
              <ProfileCard navigation={navigation} student={student} />
              <AppAccessCard student={student} />
              <QueryView query={batchesQuery}>
                {({ items }) => <EnrolmentSection student={student} batches={items} />}
              </QueryView>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
};
