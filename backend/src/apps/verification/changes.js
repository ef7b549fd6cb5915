import { formatDistance, getDistanceKm } from '@chalklane/common/geo';
import { includesDocument, listVerifiedFieldChanges } from '@chalklane/common/verification';

const describePinChange = (before, after) => {
  if (after.pinLat === null) return 'Removed';
  if (before.pinLat === null) return 'Added';
  const distanceKm = getDistanceKm(
    { lat: before.pinLat, lng: before.pinLng },
    { lat: after.pinLat, lng: after.pinLng },
  );
  return distanceKm < 0.1 ? 'Moved less than 100 m' : `Moved ${formatDistance(distanceKm)}`;
};

const listMissingDocuments = (documents, otherDocuments) =>
  documents.filter((document) => !includesDocument(otherDocuments, document));

/** Describes the differences between two `{snapshot, documents}`, as `{label, before, after}`. */
export const describeChanges = (previous, current) => {
  const { snapshot: before } = previous;
  const { snapshot: after } = current;
  const fieldChanges = {
    name: { label: 'Name', before: before.name, after: after.name },
    address: { label: 'Address', before: before.address, after: after.address },
    pin: { label: 'Map pin', before: null, after: describePinChange(before, after) },
  };
  return [
    ...listVerifiedFieldChanges(before, after).map((field) => fieldChanges[field]),
    ...(before.qualifications === after.qualifications
      ? []
      : [{ label: 'Qualifications', before: before.qualifications, after: after.qualifications }]),
    ...listMissingDocuments(current.documents, previous.documents).map(({ fileName }) => ({
      label: 'New document',
      before: null,
      after: fileName,
    })),
    ...listMissingDocuments(previous.documents, current.documents).map(({ fileName }) => ({
      label: 'Removed document',
      before: fileName,
      after: null,
    })),
  ];
};
