/**
 * The demo accounts' threads. Each line is `[sender, minutes after the previous line, text]`.
 * `ageHours` dates the enquiry, and `unreadCount` leaves that many of the last lines unread.
 */
export const LEARNER = 'learner';
export const PROVIDER = 'provider';

const WEEKDAY_EVENINGS = 'Mon–Fri · 4:00 – 8:00 pm';
const WEEKEND_MORNINGS = 'Sat, Sun · 9:00 am – 1:00 pm';

export const LEARNER_WITH_TUTOR = {
  ageHours: 124 * 24,
  status: 'converted',
  studentName: 'Aarav',
  preferredTime: WEEKDAY_EVENINGS,
  sharePhone: true,
  unreadCount: 1,
  lines: [
    [LEARNER, 0, 'Hello, I’m looking for Class 10 CBSE maths. Aarav finds trigonometry hard.'],
    [PROVIDER, 18, 'Hello Ananya! My Class 10 batch meets on Mon, Wed and Fri at 4:30 pm.'],
    [PROVIDER, 1, 'The first class is a free demo, if he would like to try it.'],
    [LEARNER, 12, 'That would be lovely. We’ll come to the next one.'],
    [LEARNER, 123 * 24 * 60 - 90, 'Aarav got 36 out of 40 in his school test!'],
    [PROVIDER, 9, 'Wonderful news. He has worked hard for it.'],
    [LEARNER, 4, 'Is there anything he should revise before the pre-boards?'],
    [
      PROVIDER,
      35,
      'Circles and surface areas. I’ll give him two practice papers in the next class.',
    ],
  ],
};

export const LEARNER_WITH_INSTITUTE = {
  ageHours: 3 * 24,
  status: 'contacted',
  studentName: 'Aarav',
  lines: [
    [LEARNER, 0, 'My son starts Class 11 next year. When do your JEE batches begin?'],
    [PROVIDER, 50, 'Two weeks after the board exams. There is a short entrance test before that.'],
    [LEARNER, 20, 'Thank you. Please let me know once the date is fixed.'],
  ],
};

export const LEARNER_WITH_HOBBY_CLASS = {
  ageHours: 2,
  status: 'new',
  studentName: 'Diya',
  unreadCount: 1,
  lines: [[LEARNER, 0, 'Do you take complete beginners? My daughter is 13.']],
};

export const TUTOR_CONVERSATIONS = [
  {
    ageHours: 0.4,
    status: 'new',
    studentName: 'Ishaan',
    preferredTime: WEEKDAY_EVENINGS,
    sharePhone: true,
    unreadCount: 2,
    lines: [
      [LEARNER, 0, 'Hello, I’m looking for Class 10 CBSE maths, at home. Do you have a place?'],
      [LEARNER, 3, 'We live in 6th Block. What are your fees?'],
    ],
  },
  {
    ageHours: 5,
    status: 'new',
    studentName: 'Myra',
    preferredTime: WEEKEND_MORNINGS,
    unreadCount: 1,
    lines: [[LEARNER, 0, 'Do you teach ICSE science for Class 9? Weekends suit us best.']],
  },
  {
    ageHours: 28,
    status: 'new',
    lines: [[LEARNER, 0, 'I’m in Class 10 and need help with algebra. Are there online classes?']],
  },
  {
    ageHours: 2 * 24,
    status: 'contacted',
    studentName: 'Kabir',
    preferredTime: WEEKDAY_EVENINGS,
    sharePhone: true,
    note: 'Liked the demo. Comparing with one other class.',
    followUpInDays: 0,
    lines: [
      [LEARNER, 0, 'How many students are there in your Class 8 batch?'],
      [PROVIDER, 22, 'About ten, and never more than 15. Would Kabir like to try a free class?'],
      [LEARNER, 15, 'Yes, please.'],
      [LEARNER, 1400, 'He enjoyed it. We’ll talk it over and let you know.'],
      [PROVIDER, 6, 'Of course. Take your time!'],
    ],
  },
  {
    ageHours: 4 * 24,
    status: 'contacted',
    studentName: 'Tara',
    note: 'Wants to start after the school trip.',
    followUpInDays: 5,
    lines: [
      [LEARNER, 0, 'What are the fees for maths and science together, for Class 9?'],
      [PROVIDER, 40, '₹4,000 a month for both, with notes and weekly tests included.'],
    ],
  },
  {
    ageHours: 12 * 24,
    status: 'converted',
    studentName: 'Vihaan',
    preferredTime: WEEKEND_MORNINGS,
    sharePhone: true,
    lines: [
      [LEARNER, 0, 'Is it too late to join the weekend board revision?'],
      [PROVIDER, 12, 'Not at all. I’ll give him the notes for the chapters that he has missed.'],
      [LEARNER, 30, 'Perfect, he’ll be there on Saturday.'],
    ],
  },
  {
    ageHours: 16 * 24,
    status: 'lost',
    note: 'Too far for home visits.',
    lines: [
      [LEARNER, 0, 'Can you come to Whitefield twice a week for Class 10 maths?'],
      [PROVIDER, 55, 'Sorry, I travel only 5 km from Koramangala. Would online classes work?'],
      [LEARNER, 90, 'We would prefer someone at home. Thank you anyway.'],
    ],
  },
  {
    ageHours: 23 * 24,
    status: 'lost',
    lines: [
      [LEARNER, 0, 'Do you take Class 12 physics as well?'],
      [PROVIDER, 25, 'I’m afraid I teach only up to Class 10.'],
    ],
  },
];

export const INSTITUTE_CONVERSATIONS = [
  {
    ageHours: 1,
    status: 'new',
    studentName: 'Nikhil',
    sharePhone: true,
    unreadCount: 1,
    lines: [[LEARNER, 0, 'Are there seats left in the morning JEE batch for Class 11?']],
  },
  {
    ageHours: 7,
    status: 'new',
    unreadCount: 1,
    lines: [[LEARNER, 0, 'I’m repeating NEET this year. Can I join only the Sunday tests?']],
  },
  {
    ageHours: 2 * 24,
    status: 'contacted',
    studentName: 'Saanvi',
    sharePhone: true,
    note: 'Asked to pay in two parts. Check with accounts.',
    followUpInDays: 0,
    lines: [
      [LEARNER, 0, 'When does the crash course start, and can we pay in instalments?'],
      [
        PROVIDER,
        95,
        'It starts right after the boards. I’ll confirm the instalments and call you.',
      ],
    ],
  },
  {
    ageHours: 9 * 24,
    status: 'converted',
    studentName: 'Harini',
    lines: [
      [LEARNER, 0, 'My daughter needs regular mock tests before her exams.'],
      [PROVIDER, 70, 'Our Sunday test series would suit her. She can start this week.'],
      [LEARNER, 25, 'Please enrol her.'],
    ],
  },
  {
    ageHours: 20 * 24,
    status: 'lost',
    lines: [
      [LEARNER, 0, 'Do you have a hostel for students from outside Bengaluru?'],
      [PROVIDER, 130, 'We don’t, but every class is also taught live online.'],
    ],
  },
];

/** `[enquiry, reply]` pairs that suit a listing of any category. */
export const GENERAL_EXCHANGES = [
  [
    'Do you have a place for a new student this month?',
    'Yes, we do. When would you like to start?',
  ],
  ['Could we visit once before we decide?', 'Of course. Come at any of the times on our listing.'],
  [
    'Is there an admission fee on top of the listed fees?',
    'No, the listed fee is all that you pay.',
  ],
];
