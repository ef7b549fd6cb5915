import { useState } from 'react';
import { useBrowsing } from '../../context/BrowsingContext';
import { useLocateDevice } from '../../hooks/places';
import { useSearchPoint } from '../../hooks/useSearchPoint';
import { Button, Card, Column, IconCircle, Notice, Row, Spinner, Text } from '../ui';
import { SearchPointSheet } from './SearchPointSheet';

/** Takes the place of results while there is no search point. */
export const SearchPointPrompt = () => {
  const { isLocating } = useSearchPoint();
  const { setChosenPoint } = useBrowsing();
  const locateDevice = useLocateDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isLocating) return <Spinner />;

  const chooseDevicePosition = () =>
    locateDevice.mutate(undefined, {
      onSuccess: ({ lat, lng, label }) => setChosenPoint({ lat, lng, label, source: 'device' }),
    });

  return (
    <Card>
      <Row gap="md">
        <IconCircle name="location-outline" size={48} />
        <Column fill>
          <Text variant="bodyStrong">Where are you looking?</Text>
          <Text variant="small" color="muted">
            We’ll show the closest tutors and classes first.
          </Text>
        </Column>
      </Row>
      {locateDevice.error && <Notice tone="warning" message={locateDevice.error.message} />}
      <Column gap="sm">
        <Button
          title="Use my location"
          icon="navigate-outline"
          loading={locateDevice.isPending}
          onPress={chooseDevicePosition}
        />
        <Button
          title="Enter a city or address"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {isSheetOpen && <SearchPointSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
};
