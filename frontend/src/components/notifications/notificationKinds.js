/** The icon of each kind of notification, and its name in Settings for each role that receives it. */
export const NOTIFICATION_KINDS = {
  lead: { icon: 'sparkles-outline', tone: 'primary', labels: { provider: 'New enquiries' } },
  message: {
    icon: 'chatbubble-outline',
    tone: 'tuition',
    labels: { learner: 'Replies from teachers', provider: 'Messages' },
  },
  absence: { icon: 'person-remove-outline', tone: 'danger', labels: { learner: 'Absences' } },
  schedule: {
    icon: 'calendar-outline',
    tone: 'language',
    labels: { learner: 'Holidays and class changes' },
  },
  update: { icon: 'megaphone-outline', tone: 'fitness', labels: { learner: 'Class updates' } },
  fee: { icon: 'wallet-outline', tone: 'success', labels: { learner: 'Fees and reminders' } },
  enrolment: {
    icon: 'school-outline',
    tone: 'hobby',
    labels: { learner: 'Joining a class', provider: 'Students joining' },
  },
  review: {
    icon: 'star-outline',
    tone: 'warning',
    labels: { learner: 'Replies to your reviews', provider: 'Reviews' },
  },
  verification: {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    labels: { provider: 'Verification' },
  },
  account: {
    icon: 'information-circle-outline',
    tone: 'muted',
    labels: { learner: 'Your account', provider: 'Your account' },
  },
};
