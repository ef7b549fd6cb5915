import { completeAddress } from '@chalklane/common/listings/address';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Field } from '../../../../components/forms';
import { PinPicker } from '../../../../components/maps/PinPicker';
import { Button, Input, Notice, Row } from '../../../../components/ui';
import { useServices } from '../../../../context/ServicesContext';
import { useToast } from '../../../../context/ToastContext';
import { useLocateDevice } from '../../../../hooks/places';
import { AddressMatches } from './AddressMatches';

const NO_PIN = { lat: null, lng: null, locality: null, locationApproximate: false };

const ConfirmedPlace = ({ locality, locationApproximate }) =>
  locationApproximate ? (
    <Notice
      tone="warning"
      title={`Placed at the centre of ${locality}`}
      message="Add your locality or PIN code, or use your current location, so that distances are exact."
    />
  ) : (
    <Notice
      tone="success"
      title={`Placed in ${locality}`}
      message="Distances are measured from your pin."
    />
  );

/** The address and its pin, which comes from a matched place, from GPS or from the map. */
export const AddressField = ({ form, fields, onPlaceChange }) => {
  const { showError } = useToast();
  const locateDevice = useLocateDevice();
  const {
    field: { value: address, onChange: setAddress },
    fieldState,
  } = useController({ control: form.control, name: 'address' });
  const [previousPin, setPreviousPin] = useState(null);
  const hasMap = useServices().map.isAvailable;
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { lat, lng, locality, locationApproximate } = fields;
  const pin = lat === null ? null : { lat, lng, locality, locationApproximate };

  const setPin = (values) => {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
  };

  const changeAddress = (text) => {
    setAddress(text.replace(/\s*\n\s*/g, ', '));
    if (!pin) return;
    setPreviousPin(pin);
    setPin(NO_PIN);
  };

  const selectPlace = (place, isApproximate) => {
    Keyboard.dismiss();
    setAddress(completeAddress(form.getValues('address'), place.label));
    setPin({
      lat: place.lat,
      lng: place.lng,
      locality: place.label,
      locationApproximate: isApproximate,
    });
    onPlaceChange(place);
  };

  const selectDevicePlace = () =>
    locateDevice.mutate(undefined, {
      onSuccess: (place) => selectPlace(place, false),
      onError: showError,
    });

  return (
    <>
      <Field label="Address" error={fieldState.error?.message}>
        <Input
          label="Address"
          placeholder="Street, locality, town and PIN code"
          value={address}
          onChangeText={changeAddress}
          hasError={fieldState.invalid}
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          inputStyle={styles.input}
        />
      </Field>
      {pin ? (
        <ConfirmedPlace {...pin} />
      ) : (
        <>
          {previousPin && (
            <Button
              title="Keep the pin where it was"
              icon="pin-outline"
              variant="outline"
              size="small"
              onPress={() => setPin(previousPin)}
            />
          )}
          <AddressMatches
            address={address}
            onSelect={(place) => selectPlace(place, place.precision === 'town')}
          />
        </>
      )}
      {pin && isMapOpen && (
        <PinPicker
          point={pin}
          onChange={(point) =>
            setPin({ lat: point.lat, lng: point.lng, locationApproximate: false })
          }
        />
      )}
      <Row wrap>
        <Button
          title="Use my location"
          icon="locate"
          variant="secondary"
          size="small"
          loading={locateDevice.isPending}
          onPress={selectDevicePlace}
          style={styles.button}
        />
        {pin && hasMap && !isMapOpen && (
          <Button
            title="Move the pin"
            icon="map-outline"
            variant="secondary"
            size="small"
            onPress={() => setIsMapOpen(true)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 68 }, button: { flexGrow: 1 } });
