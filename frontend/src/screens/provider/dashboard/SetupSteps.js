import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Column,
  IconCircle,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components/ui';
import { useStoredState } from '../../../hooks/useStoredState';
import { listSetupSteps } from './listSetupSteps';

const StepList = ({ steps }) => {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {steps.map(({ icon, tone, title, description, route }) => (
        <ListRow
          key={title}
          icon={icon}
          tone={route ? tone : 'muted'}
          title={title}
          subtitle={description}
          onPress={route ? () => navigation.navigate(...route) : undefined}
        />
      ))}
    </RowGroup>
  );
};

/** The whole Dashboard of a provider who has no leads or students yet. */
export const WelcomeSteps = ({ setup }) => {
  const navigation = useNavigation();
  const steps = listSetupSteps(setup);
  const doneSteps = steps.filter(({ isDone }) => isDone);
  const [nextStep, ...laterSteps] = steps.filter(({ isDone }) => !isDone);
  return (
    <>
      <Card gap="lg">
        <Row gap="md">
          <IconCircle name={nextStep.icon} tone={nextStep.tone} size={48} />
          <Column fill>
            <Text variant="small" color="muted">
              Your next step
            </Text>
            <Text role="heading" aria-level={2} variant="heading">
              {nextStep.title}
            </Text>
          </Column>
        </Row>
        <Text color="muted">{nextStep.description}</Text>
        <Button
          title={nextStep.actionTitle}
          onPress={() => navigation.navigate(...nextStep.route)}
        />
        {doneSteps.length > 0 && (
          <Column gap="xs">
            <ProgressBar percent={(100 * doneSteps.length) / steps.length} />
            <Text variant="caption" color="muted">
              {doneSteps.length} of {steps.length} steps done
            </Text>
          </Column>
        )}
      </Card>
      <Section title="After that">
        <StepList steps={laterSteps} />
      </Section>
    </>
  );
};

/** The steps that a working provider has not taken, until they are done or hidden. */
export const RemainingSteps = ({ setup }) => {
  const {
    value: isHidden,
    setValue: setIsHidden,
    isLoaded,
  } = useStoredState('areSetupStepsHidden', false);
  const steps = listSetupSteps(setup).filter(({ isDone, route }) => !isDone && route);
  if (!isLoaded || isHidden || steps.length === 0) return null;
  return (
    <Section title="Next steps" action={{ title: 'Hide', onPress: () => setIsHidden(true) }}>
      <StepList steps={steps} />
    </Section>
  );
};
