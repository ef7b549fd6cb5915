import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@chalklane/common/schemas/search';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup, Column, IconButton, Row, Text } from '../../ui';

const PRESET_RADII_KM = [3, 5, 10, 25, MAX_RADIUS_KM];

export const DistanceFilter = ({ form }) => {
  const { value: radius, onChange } = useController({
    control: form.control,
    name: 'radius',
  }).field;
  return (
    <Column>
      <Row wrap gap={null} justify="space-between">
        <Text variant="smallStrong">Distance</Text>
        <Row gap="xs">
          <IconButton
            icon="remove-circle-outline"
            color="primary"
            label="1 km closer"
            disabled={radius <= MIN_RADIUS_KM}
            onPress={() => onChange(Math.ceil(radius) - 1)}
          />
          <Text aria-live="polite" variant="bodyStrong">
            Within {radius} km
          </Text>
          <IconButton
            icon="add-circle-outline"
            color="primary"
            label="1 km further"
            disabled={radius >= MAX_RADIUS_KM}
            onPress={() => onChange(Math.floor(radius) + 1)}
          />
        </Row>
      </Row>
      <ChipGroup role="radiogroup" aria-label="Distance">
        {PRESET_RADII_KM.map((presetRadius) => (
          <Chip
            key={presetRadius}
            role="radio"
            label={`${presetRadius} km`}
            isSelected={presetRadius === radius}
            onPress={() => onChange(presetRadius)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
};
