/** The tabs of each role. `name` is a screen's name, and `icon` the filled form of an Ionicon. */
export const TABS = {
  learner: [
    { name: 'Home', label: 'Home', icon: 'home' },
    { name: 'Shortlist', label: 'Shortlist', icon: 'heart' },
    { name: 'Messages', label: 'Messages', icon: 'chatbubbles', isInbox: true },
    { name: 'MyClasses', label: 'My classes', icon: 'school' },
    { name: 'Settings', label: 'Settings', icon: 'settings' },
  ],
  provider: [
    { name: 'Dashboard', label: 'Dashboard', icon: 'grid' },
    { name: 'Leads', label: 'Leads', icon: 'chatbubbles', isInbox: true },
    { name: 'Batches', label: 'Batches', icon: 'people' },
    { name: 'Fees', label: 'Fees', icon: 'wallet' },
    { name: 'More', label: 'More', icon: 'ellipsis-horizontal-circle' },
  ],
  admin: [
    { name: 'VerificationQueue', label: 'Verification', icon: 'shield-checkmark' },
    { name: 'Reports', label: 'Reports', icon: 'flag' },
    { name: 'Settings', label: 'Settings', icon: 'settings' },
  ],
};
