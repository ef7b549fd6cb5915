/**
 * Lists a new provider's steps, from the Dashboard's `setup`. `route` is `[screen, params]`, or null
 * while the step needs an earlier one. A step that can lead the Dashboard has an `actionTitle`.
 */
export const listSetupSteps = (setup) => {
  const { listingId, batchId } = setup;
  return [
    {
      icon: 'storefront-outline',
      tone: 'primary',
      title: 'Publish your listing',
      description: 'Learners nearby can then find you and enquire. It’s free, with no commission.',
      actionTitle: listingId ? 'Finish your listing' : 'Create your listing',
      isDone: setup.isPublished,
      route: ['ListingEditor', listingId ? { listingId } : undefined],
    },
    {
      icon: 'people-outline',
      tone: 'tuition',
      title: 'Add your students',
      description: 'Put those you already teach in a batch, and take their attendance here.',
      actionTitle: batchId ? 'Add students' : 'Add a batch',
      isDone: setup.hasStudents,
      route: listingId && (batchId ? ['Batch', { batchId }] : ['BatchEditor']),
    },
    {
      icon: 'wallet-outline',
      tone: 'success',
      title: 'Set a monthly fee',
      description: 'Each month’s dues are added for you.',
      isDone: setup.hasFees,
      route: batchId && ['MonthlyFee', { batchId }],
    },
    {
      icon: 'qr-code-outline',
      tone: 'hobby',
      title: 'Get your first enquiry',
      description: 'Share your link, QR code or poster.',
      isDone: setup.hasLeads,
      route: setup.isPublished ? ['Promote'] : null,
    },
    {
      icon: 'shield-checkmark-outline',
      tone: 'language',
      title: 'Ask to be verified',
      description: 'The badge tells parents that we checked your documents.',
      isDone: setup.hasRequestedVerification,
      route: setup.isPublished ? ['Verification'] : null,
    },
  ];
};
