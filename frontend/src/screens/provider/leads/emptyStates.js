export const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No leads match',
  message: 'Try a parent’s name, a student’s name or a word from a message.',
};

export const EMPTY_STATUSES = {
  new: {
    icon: 'checkmark-done-outline',
    title: 'Nobody is waiting',
    message: 'New enquiries stay here until you reply.',
  },
  contacted: {
    icon: 'chatbubble-ellipses-outline',
    title: 'No contacted leads',
    message: 'Reply to a new lead and it moves here.',
  },
  converted: {
    icon: 'school-outline',
    title: 'No converted leads yet',
    message: 'When someone joins, open their lead and tap Convert to student.',
  },
  lost: {
    icon: 'close-circle-outline',
    title: 'No lost leads',
    message: 'Mark a lead as lost to set it aside. You can reopen it later.',
  },
};

/** The next step towards a first lead: publish, then verify, then share. */
export const getFirstLeadAdvice = (listings) => {
  const publishedListings = listings.filter(({ published }) => published);
  if (publishedListings.length === 0) {
    return {
      message: 'Publish your listing so that learners nearby can find you. It’s free.',
      actionTitle: 'Publish a listing',
      screen: 'MyListings',
    };
  }
  if (publishedListings.some(({ verification }) => ['none', 'rejected'].includes(verification))) {
    return {
      message: 'Get your listing verified. Parents can choose to see verified teachers only.',
      actionTitle: 'Get verified',
      screen: 'Verification',
    };
  }
  return {
    message: 'Share your link or put up your poster to reach more learners.',
    actionTitle: 'Promote your listing',
    screen: 'Promote',
  };
};
