import {
  CLASS_FORMATS,
  getAgeGroupLabel,
  getGenderLabel,
  MODES,
} from '@chalklane/common/catalogue';
import { formatLabels } from '@chalklane/common/listings/format';
import { truncateText } from '@chalklane/common/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/theme';
import { Button, Card, Divider, IconLine, Section, Text } from '../../ui';

const MAX_UNCOLLAPSED_LENGTH = 360;
const COLLAPSED_LENGTH = 240;

const CollapsibleText = ({ text }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{text}</Text>;
  return (
    <>
      <Text>{isExpanded ? text : truncateText(text, COLLAPSED_LENGTH)}</Text>
      <Button
        title={isExpanded ? 'Show less' : 'Read more'}
        variant="text"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </>
  );
};

const describeMode = ({ key, label }, { travelKm }) =>
  key === 'home_visit' && travelKm ? `${label}, up to ${travelKm} km away` : label;

const listFacts = (listing) =>
  [
    { icon: 'ribbon-outline', text: listing.qualifications },
    ...MODES.filter(({ key }) => listing.modes.includes(key)).map((mode) => ({
      icon: mode.icon,
      text: describeMode(mode, listing),
    })),
    ...CLASS_FORMATS.filter(({ key }) => listing.classFormats.includes(key)).map((format) => ({
      icon: format.icon,
      text: `${format.label} classes`,
    })),
    { icon: 'happy-outline', text: formatLabels(listing.ageGroups, getAgeGroupLabel) },
    {
      icon: 'person-circle-outline',
      text: listing.tutorGender && `Tutor’s gender: ${getGenderLabel(listing.tutorGender)}`,
    },
  ].filter(({ text }) => text);

export const AboutSection = ({ listing }) => {
  const facts = listFacts(listing);
  const hasAbout = listing.about !== '';
  if (!hasAbout && facts.length === 0) return null;
  return (
    <Section title="About">
      <Card>
        {hasAbout && <CollapsibleText text={listing.about} />}
        {hasAbout && facts.length > 0 && <Divider />}
        {facts.map((fact) => (
          <IconLine key={fact.icon} {...fact} />
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.md },
});
