const PRAISE_BY_CATEGORY = {
  tuition: [
    'Concepts are explained from the basics, and no doubt is treated as too small.',
    'The weekly practice papers made a real difference to confidence before the exam.',
    'We had tried two other places before this one. This is the first where the work gets corrected line by line.',
    'Very patient teaching, with plenty of worked examples.',
    'The syllabus was finished early, which left a full month for revision.',
    'The notes are short and clear, and much easier to revise from than the textbook.',
    'Weak areas were spotted in the first two weeks and worked on one at a time.',
    'My son used to dread homework. Now he finishes it before we ask.',
    'Mock exams are marked the way the board marks them, so there were no surprises.',
    'Nothing is learnt by rote. They are asked to explain each step aloud.',
    'We joined in the middle of the year, and extra time was given to catch up.',
    'My daughter is shy, and this is the first class where she asks questions.',
    'Strict about homework, but kind about mistakes.',
    'Scores have gone up steadily over six months, without any pressure.',
  ],
  hobby: [
    'Started as a complete beginner and never once felt lost.',
    'A lot of attention goes to technique, but the class is still great fun.',
    'This is the one class that nobody at home needs reminding about.',
    'Every session ends with something specific to practise, so you can see the progress.',
    'The teacher clearly loves the craft, and it rubs off on the students.',
  ],
  fitness: [
    'Form is corrected in every session, which I never got anywhere else.',
    'Three months in, I have more stamina than I’ve had in years.',
    'Beginners get easier variations without being made to feel slow.',
    'The sessions are varied, so it never gets boring.',
    'They asked about old injuries on the first day and planned around them.',
  ],
  language: [
    'You speak from the very first class, which got rid of my hesitation.',
    'Grammar is taught through everyday situations, so it actually sticks.',
    'Pronunciation is corrected gently and consistently.',
    'After four months I can hold a simple conversation without translating in my head.',
    'Written work comes back with detailed comments every week.',
  ],
  preschool: [
    'Our daughter settled in within a week, and now runs in without looking back.',
    'The teachers are warm, and they know every child’s little habits.',
    'Clean, bright rooms and careful pick-up checks.',
    'Lots of stories, play and time outdoors, and no rush to make them write.',
    'Our son has become so much more talkative and independent.',
  ],
};

const CLOSING_PRAISE = [
  'Classes always start on time.',
  'The fees are exactly what the listing says.',
  'We have already recommended it to our neighbours.',
  'Missed classes are made up without any fuss.',
  'Messages are answered the same day.',
  'Worth every bit of the fee.',
  'We’ll be continuing next year.',
  'Our younger one is joining too.',
  'Feedback is honest and specific.',
  'I only wish we had started sooner.',
  'Everyone gets attention, even on busy days.',
  'Glad to have found this so close to home.',
];

const COMPLAINTS = [
  'The popular batches fill up quickly, so ask early.',
  'I wish there were more timings to choose from.',
  'The pace can be a little fast if you join midway.',
  'A couple of classes were moved at short notice.',
  'We would like feedback on progress more often.',
];

const REPLIES_TO_PRAISE = [
  'Thank you so much! It has been a pleasure to see the progress.',
  'Thank you for the kind words. The regular practice at home deserves half the credit.',
  'This made our day. See you in class!',
];

const REPLIES_TO_COMPLAINT = [
  'Thank you for telling us. That’s a fair point, and we are working on it this term.',
  'We appreciate the honest feedback. Please message us and we’ll sort it out together.',
];

export const generateReviewText = (random, category, stars) => {
  if (random.getBoolean(0.1)) return '';
  if (stars < 3) return random.pickMany(COMPLAINTS, 2).join(' ');
  const closing = random.pickOne(stars === 5 ? CLOSING_PRAISE : COMPLAINTS);
  return `${random.pickOne(PRAISE_BY_CATEGORY[category])} ${closing}`;
};

export const generateReply = (random, stars) =>
  random.pickOne(stars === 5 ? REPLIES_TO_PRAISE : REPLIES_TO_COMPLAINT);
