/** Returns whom `user` is talking to in `lead`. `phone` is set only if `user` may call it. */
export const getOtherParty = (lead, user) =>
  user.id === lead.learnerId
    ? {
        name: lead.listingName || 'Former teacher',
        photoUrl: lead.listingPhotoUrl,
        phone: lead.listingPhone,
      }
    : {
        name: lead.learnerName || 'Learner',
        photoUrl: lead.learnerPhotoUrl,
        phone: lead.learnerPhone,
      };
