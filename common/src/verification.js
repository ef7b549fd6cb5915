export const DOCUMENT_KINDS = {
  identity: {
    label: 'Identity',
    example: 'Driving licence, passport or masked Aadhaar',
    icon: 'id-card-outline',
  },
  qualification: {
    label: 'Qualification',
    example: 'Degree, diploma or teaching certificate',
    icon: 'ribbon-outline',
  },
  address: {
    label: 'Address',
    example: 'Utility bill or rent agreement',
    icon: 'location-outline',
  },
  registration: {
    label: 'Registration',
    example: 'Business, trust or GST registration',
    icon: 'business-outline',
  },
};

/** Copies the fields of `listing` that a verifier checks against the documents. */
export const takeSnapshot = ({ name, address, pinLat, pinLng, qualifications }) => ({
  name,
  address,
  pinLat,
  pinLng,
  qualifications,
});

/**
 * Lists the edits that hide a verified badge. Each argument has `name, address, pinLat, pinLng`.
 * @returns {('name' | 'address' | 'pin')[]}
 */
export const listVerifiedFieldChanges = (before, after) =>
  [
    before.name !== after.name && 'name',
    before.address !== after.address && 'address',
    (before.pinLat !== after.pinLat || before.pinLng !== after.pinLng) && 'pin',
  ].filter(Boolean);

const getDocumentKey = ({ uploadId, kind }) => `${uploadId}:${kind}`;

export const includesDocument = (documents, document) =>
  documents.map(getDocumentKey).includes(getDocumentKey(document));

export const areSameDocuments = (first, second) =>
  first.every((document) => includesDocument(second, document)) &&
  second.every((document) => includesDocument(first, document));
