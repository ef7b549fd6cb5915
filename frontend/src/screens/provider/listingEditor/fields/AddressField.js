import { completeAddress } from '@chalklane/common/listings/address';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Field } from '../../../../components/forms';
import { PinPicker } from '../../../../components/maps/PinPicker';
import { Button, Input, Notice } from '../../../../components/ui';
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
    <Notice tone="success" title={`Placed in ${locality}`} />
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
  const { lat, lng, locality, locationApproximate } = fields;
  const pin = lat === null ? null : { lat, lng, locality, locationApproximate };

  const setPin = (values) => {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
  };

  const changeAddress = (text) => {
    setAddress(text);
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
        />
      </Field>
      {pin ? (
        <>
          <ConfirmedPlace {...pin} />
          <PinPicker
            point={pin}
            onChange={(point) => setPin({ ...point, locationApproximate: false })}
          />
        </>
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
      <Button
        title="Use my current location"
        icon="locate"
        variant="secondary"
        loading={locateDevice.isPending}
        onPress={selectDevicePlace}
      />
    </>
  );
};
