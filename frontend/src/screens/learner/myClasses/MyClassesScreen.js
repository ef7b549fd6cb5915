import { MyFeesSection } from '../../../components/fees/MyFeesSection';
import { QueryView, Screen, ScrollBody } from '../../../components/layout';
import { Button, EmptyState, Section } from '../../../components/ui';
import { MyUpdatesSection } from '../../../components/updates/MyUpdatesSection';
import { useMyClasses } from '../../../hooks/myClasses';
import { ClassCard } from './ClassCard';

/** One group for each child's current classes, then one for all that have ended. */
const groupEnrolments = (enrolments) => {
  const current = enrolments.filter(({ hasEnded }) => !hasEnded);
  const childNames = [...new Set(current.map(({ studentName }) => studentName))];
  return [
    ...childNames.map((name) => ({
      title: name,
      enrolments: current.filter(({ studentName }) => studentName === name),
    })),
    { title: 'Past classes', enrolments: enrolments.filter(({ hasEnded }) => hasEnded) },
  ].filter((group) => group.enrolments.length > 0);
};

const ClassGroups = ({ items }) =>
  groupEnrolments(items).map(({ title, enrolments }) => (
    <Section key={enrolments[0].enrolmentId} title={title}>
      {enrolments.map((enrolment) => (
        <ClassCard key={enrolment.enrolmentId} enrolment={enrolment} />
      ))}
    </Section>
  ));

export const MyClassesScreen = ({ navigation }) => {
  const { query, refreshSections } = useMyClasses();
  const joinAction = {
    title: 'Join with a code',
    icon: 'key-outline',
    onPress: () => navigation.navigate('JoinClass'),
  };
  return (
    <Screen title="My classes">
      <ScrollBody query={{ refetch: refreshSections }} gap="xl">
        <QueryView query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <>
                <ClassGroups items={items} />
                <MyFeesSection />
                <MyUpdatesSection />
                <Button variant="secondary" {...joinAction} />
              </>
            ) : (
              <EmptyState
                icon="school-outline"
                title="No classes yet"
                message="Already with a tutor? Ask them for your code to see attendance, fees and updates here."
                action={joinAction}
                secondaryAction={{
                  title: 'Find a class nearby',
                  onPress: () => navigation.navigate('Home'),
                }}
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
};
