import { getEdits, planSave, serializeValue } from '@chalklane/common/listings/formChanges';
import { toFormValues, toListingFields } from '@chalklane/common/listings/formValues';
import { createListingFormSchema } from '@chalklane/common/schemas/listingForm';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useNewListingId, useSaveListing, useStoredEdits } from '../../../hooks/listings';
import { useIsOnline } from '../../../hooks/useIsOnline';

const DEBOUNCE_MS = 800;

const validateValues = (values, ...options) =>
  zodResolver(createListingFormSchema(values.country))(values, ...options);

/**
 * The editor's form. Every edit is stored on the device at once. After a pause in typing the form is
 * validated, and a draft's valid edits are sent; any other listing waits for `saveEdits`.
 */
export const useListingForm = (listingId, listing) => {
  const isDraft = !listing || listing.status === 'draft';
  const isOnline = useIsOnline();
  const { value: storedEdits, setValue: storeEdits } = useStoredEdits(listingId);
  const newListingId = useNewListingId();
  const saveListing = useSaveListing();
  const [savedValues, setSavedValues] = useState(() => toFormValues(listing));
  const [defaultValues] = useState({ ...savedValues, ...storedEdits });
  const form = useForm({ resolver: validateValues, defaultValues });
  const values = useWatch({ control: form.control });
  const edits = getEdits(values, savedValues);
  const editsJson = JSON.stringify(edits);
  const editsKey = serializeValue(edits);

  // A save that is in flight, or whose reply was lost, may or may not have been applied.
  const isServerCopyUnknown = saveListing.isPending || saveListing.isError;

  /** With `isWhole`, unedited fields are sent too, so the server holds exactly what the form shows. */
  const saveEdits = async ({ isWhole = isServerCopyUnknown } = {}) => {
    const { changes, nextSavedValues } = planSave(form.getValues(), savedValues);
    if (changes || isWhole) {
      const body = isWhole ? toListingFields(nextSavedValues) : changes;
      await saveListing.mutateAsync({ id: listingId, isNew: !listing, changes: body });
      if (!listing) await newListingId.setValue(null);
    }
    setSavedValues(nextSavedValues);
    // The effect below does not run if the editor has closed in the meantime.
    await storeEdits(getEdits(form.getValues(), nextSavedValues));
  };

  // A failure is reported through `saveError`, and the edits stay on the device.
  const saveDraft = () => isDraft && edits && saveEdits().catch(() => {});
  const autosave = useEffectEvent(saveDraft);

  useEffect(() => {
    storeEdits(JSON.parse(editsJson));
  }, [editsJson, storeEdits]);

  useEffect(() => {
    const timer = setTimeout(() => {
      form.trigger();
      if (isOnline) autosave();
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [editsKey, isOnline, form]);

  useEffect(
    () => () => {
      autosave();
    },
    [],
  );

  // The server names the locality of a pin, which may have been moved into another one.
  const isPinSaved =
    values.lat !== null && listing?.lat === values.lat && listing.lng === values.lng;

  return {
    form,
    fields: { ...toListingFields(values), ...(isPinSaved && { locality: listing.locality }) },
    isDraft,
    hasEdits: edits !== null,
    saveError: edits && saveListing.error,
    saveDraft,
    saveEdits,
    discardEdits: () => storeEdits(null),
  };
};
