/** The fictional accounts of the one-tap sign-in panel. */
export const DEMO_ACCOUNTS = {
  learner: {
    email: 'learner@chalklane.test',
    role: 'learner',
    name: 'Ananya Rao',
    phone: '+919845012345',
    homeLat: 12.9719,
    homeLng: 77.6412,
    homeLabel: 'Indiranagar, Bengaluru',
  },
  tutor: {
    email: 'tutor@chalklane.test',
    role: 'provider',
    name: 'Meera Krishnan',
    homeLat: 12.9352,
    homeLng: 77.6245,
    homeLabel: 'Koramangala, Bengaluru',
  },
  institute: {
    email: 'institute@chalklane.test',
    role: 'provider',
    name: 'Vikram Shetty',
    homeLat: 12.9299,
    homeLng: 77.5826,
    homeLabel: 'Jayanagar, Bengaluru',
  },
  admin: { email: 'admin@chalklane.test', role: 'admin', name: 'Farah Siddiqui' },
};
