/** The wording of each resolution: as a menu entry, in its dialog, and once it is applied. */
export const RESOLUTIONS = {
  dismiss: { result: 'Dismissed' },
  take_down: {
    icon: 'eye-off-outline',
    title: 'Take listing down',
    effect: 'It leaves search, and its owner can’t publish it again.',
    result: 'Listing taken down',
  },
  remove_review: {
    icon: 'trash-outline',
    title: 'Remove review',
    effect: 'It leaves the rating, and its author can’t review that listing again.',
    result: 'Review removed',
  },
  remove_reply: {
    icon: 'trash-outline',
    title: 'Remove reply',
    effect: 'The reply is deleted, and the review stays.',
    result: 'Reply removed',
  },
  suspend: {
    icon: 'ban-outline',
    title: 'Suspend account',
    effect: 'They can’t sign in, and any listings are unpublished.',
    result: 'Account suspended',
  },
};
