const HOBBY_PROFILES = [
  {
    titles: ['Guitar Lessons', 'Music School'],
    subjects: ['guitar', 'ukulele'],
    scenes: ['guitar'],
    monthlyFee: 2400,
    qualification: 'Grade 8 in guitar',
    openings: [
      'Play your first song in a month, then learn why it works.',
      'Chords, fingerstyle and reading music, using songs that you choose.',
    ],
  },
  {
    titles: ['Piano Studio', 'School of Music'],
    subjects: ['keyboard', 'piano', 'violin'],
    scenes: ['keyboard', 'violin'],
    monthlyFee: 3200,
    qualification: 'Diploma in Music Performance',
    openings: [
      'Graded lessons with theory, and a small recital twice a year.',
      'Technique and sight-reading for beginners and returning adults.',
    ],
  },
  {
    titles: ['Carnatic Music', 'Sangeetha Shala'],
    subjects: ['carnatic-vocal', 'singing'],
    scenes: ['singing'],
    monthlyFee: 1600,
    qualification: 'Vidwat in Carnatic vocal',
    openings: [
      'From sarali varisai to kritis, taught by ear in the traditional way.',
      'Voice culture, shruti and tala, with devotional and light songs along the way.',
    ],
  },
  {
    titles: ['Tabla Classes', 'Sangeet Vidyalaya'],
    subjects: ['tabla', 'hindustani-vocal', 'harmonium'],
    scenes: ['tabla'],
    monthlyFee: 1500,
    qualification: 'Sangeet Visharad',
    openings: [
      'Clear bols and a steady laya first; accompaniment from the second year.',
      'Weekly riyaz in a small group, with preparation for graded exams.',
    ],
  },
  {
    titles: ['Bharatanatyam', 'Natyalaya'],
    subjects: ['bharatanatyam'],
    scenes: ['classicalDance'],
    monthlyFee: 1800,
    qualification: 'M.A. Bharatanatyam',
    openings: [
      'Adavus, abhinaya and theory, from the first step to the arangetram.',
      'Classical training with a stage performance for every student each year.',
    ],
  },
  {
    titles: ['Dance Classes', 'Dance Studio'],
    subjects: ['hip-hop', 'bollywood-dance', 'contemporary-dance'],
    scenes: ['streetDance'],
    monthlyFee: 2200,
    qualification: 'Diploma in Dance and Choreography',
    openings: [
      'A new routine every month. No experience needed, only shoes.',
      'Grooves, footwork and choreography, with separate batches for children and adults.',
    ],
  },
  {
    titles: ['Art Classes', 'Art Studio'],
    subjects: ['drawing', 'painting', 'crafts'],
    scenes: ['painting'],
    monthlyFee: 1400,
    qualification: 'Bachelor of Fine Arts',
    openings: [
      'Pencil, watercolour and acrylic, at each student’s own pace.',
      'Learn to see before you draw: still life, outdoor sketching and colour.',
    ],
  },
  {
    titles: ['Pottery', 'Clay Studio'],
    subjects: ['pottery'],
    scenes: ['pottery'],
    monthlyFee: 4000,
    qualification: 'Diploma in Ceramic Design',
    openings: [
      'Hand-building and the wheel. Clay, glazes and firing are included.',
      'Make, glaze and take home your own set of cups.',
    ],
  },
  {
    titles: ['Chess Coaching', 'Chess Club'],
    subjects: ['chess'],
    scenes: ['chess'],
    monthlyFee: 2000,
    qualification: 'Rated player and certified coach',
    openings: [
      'Tactics, endgames and a rapid tournament on the last Sunday of the month.',
      'From how the knight moves to a first rated event.',
    ],
  },
  {
    titles: ['Baking Classes', 'Baking Studio'],
    subjects: ['baking', 'cooking'],
    scenes: ['baking'],
    monthlyFee: 3600,
    qualification: 'Diploma in Patisserie',
    openings: [
      'Breads, cakes and icing, with an eggless version of every recipe.',
      'Hands-on baking for home ovens. You take home all that you make.',
    ],
  },
  {
    titles: ['Cricket Coaching', 'Cricket Academy'],
    subjects: ['cricket'],
    scenes: ['cricket'],
    monthlyFee: 2800,
    qualification: 'Level 2 coach',
    openings: [
      'Nets on turf and matting, fielding drills and weekend matches.',
      'Batting and bowling basics, with video feedback each month.',
    ],
  },
  {
    titles: ['Badminton Coaching', 'Badminton Arena'],
    subjects: ['badminton'],
    scenes: ['badminton'],
    monthlyFee: 3000,
    qualification: 'Former state player',
    openings: [
      'Footwork and strokes on wooden courts, six players to a coach.',
      'Coaching for beginners, and match play for those who compete.',
    ],
  },
  {
    titles: ['Football Coaching', 'Football Club'],
    subjects: ['football'],
    scenes: ['football'],
    monthlyFee: 2200,
    qualification: 'Licensed youth coach',
    openings: [
      'Small-sided games in which every child gets the ball.',
      'Skills, fitness and a friendly league for girls and boys.',
    ],
  },
];

const FITNESS_PROFILES = [
  {
    titles: ['Yoga', 'Yoga Shala'],
    subjects: ['yoga', 'meditation'],
    scenes: ['treePose', 'meditation', 'warriorPose'],
    monthlyFee: 1800,
    qualification: '500-hour yoga teacher training',
    openings: [
      'Unhurried hatha yoga and pranayama, adapted for stiff backs and knees.',
      'A morning practice that builds week by week, ending with ten quiet minutes.',
    ],
  },
  {
    titles: ['Yoga and Pilates', 'Wellness Studio'],
    subjects: ['power-yoga', 'pilates', 'prenatal-yoga', 'yoga'],
    scenes: ['warriorPose', 'treePose'],
    monthlyFee: 3200,
    qualification: 'Certified Pilates and yoga instructor',
    openings: [
      'Core strength and posture for people who sit all day.',
      'Strong flows on weekdays, and a gentle prenatal class at the weekend.',
    ],
  },
  {
    titles: ['Strength Coaching', 'Gym'],
    subjects: ['gym', 'strength-training'],
    scenes: ['barbell', 'kettlebell'],
    monthlyFee: 2000,
    qualification: 'Certified strength and conditioning coach',
    openings: [
      'Free weights, a written programme and a coach on the floor at all hours.',
      'Learn to squat, press and deadlift safely before adding load.',
    ],
  },
  {
    titles: ['Personal Training', 'Fitness Studio'],
    subjects: ['personal-training', 'weight-loss', 'functional-training'],
    scenes: ['kettlebell', 'barbell'],
    monthlyFee: 6000,
    qualification: 'B.Sc. Sports Science',
    openings: [
      'Training planned round your week, with measurements each month.',
      'Forty-five focused minutes, and food advice that suits a home kitchen.',
    ],
  },
  {
    titles: ['Zumba', 'Dance Fitness'],
    subjects: ['zumba', 'aerobics'],
    scenes: ['streetDance'],
    monthlyFee: 1600,
    qualification: 'Licensed group fitness instructor',
    openings: [
      'An hour of music and easy steps that doesn’t feel like exercise.',
      'High-energy classes, with a low-impact option for every move.',
    ],
  },
  {
    titles: ['Karate', 'Martial Arts'],
    subjects: ['karate', 'self-defence', 'kickboxing'],
    scenes: ['karate'],
    monthlyFee: 1400,
    qualification: 'Black belt, 4th dan',
    openings: [
      'Discipline, fitness and belt gradings twice a year.',
      'Kata and controlled sparring, with a self-defence batch for women.',
    ],
  },
];

const LANGUAGE_PROFILES = [
  {
    titles: ['Spoken English', 'English Academy'],
    groups: [{ subjects: ['spoken-english'] }, { subjects: ['english'], exams: ['ielts', 'pte'] }],
    scenes: ['conversation', 'alphabet'],
    monthlyFee: 2500,
    qualification: 'M.A. English, CELTA',
    openings: [
      'You speak for most of every class: interviews, meetings and everyday talk.',
      'Fluency first, then the band score, with a marked essay every week.',
    ],
  },
  {
    titles: ['French Classes', 'French Institute'],
    groups: [{ subjects: ['french'], exams: ['delf'] }],
    scenes: ['paris'],
    monthlyFee: 3500,
    qualification: 'DALF C1',
    openings: [
      'A1 to B2 through conversation, songs and short films.',
      'French for school, travel or moving abroad, with exam practice at each level.',
    ],
  },
  {
    titles: ['German Classes', 'German Centre'],
    groups: [{ subjects: ['german'], exams: ['goethe'] }],
    scenes: ['world', 'conversation'],
    monthlyFee: 4000,
    qualification: 'M.A. German',
    openings: [
      'German for study and work, with the grammar made plain.',
      'Intensive and weekend batches from A1 to B2.',
    ],
  },
  {
    titles: ['Japanese Lessons', 'Japanese School'],
    groups: [{ subjects: ['japanese'], exams: ['jlpt'] }],
    scenes: ['japan'],
    monthlyFee: 3200,
    qualification: 'JLPT N1',
    openings: [
      'Kana in three weeks, then kanji and conversation side by side.',
      'N5 to N3, with the manners of a Japanese workplace.',
    ],
  },
  {
    titles: ['Spanish Classes', 'Language House'],
    subjects: ['spanish'],
    scenes: ['conversation', 'world'],
    monthlyFee: 3000,
    qualification: 'DELE C1',
    openings: [
      'Spanish from the first minute, in groups of six at most.',
      'Practical Spanish for travel and work, with a monthly film evening.',
    ],
  },
  {
    titles: ['Kannada and Hindi', 'Bhasha Kendra'],
    subjects: ['kannada', 'hindi'],
    scenes: ['desk', 'conversation'],
    monthlyFee: 1200,
    qualification: 'M.A. Kannada',
    openings: [
      'New to the language? Learn enough for the auto, the market and the neighbours.',
      'Speaking, reading and writing, for adults and for school second language.',
    ],
  },
];

const PRESCHOOL_PROFILES = [
  {
    titles: ['Play School'],
    subjects: ['playgroup', 'nursery', 'kindergarten'],
    scenes: ['blocks', 'playground', 'rainbow'],
    monthlyFee: 4500,
    qualification: 'Teachers trained in early childhood education',
    openings: [
      'Songs, sand and stories, with one teacher for every eight children.',
      'A gentle first school, where parents may stay for the settling-in week.',
    ],
  },
  {
    titles: ['Montessori'],
    subjects: ['montessori', 'nursery', 'kindergarten'],
    scenes: ['rainbow', 'blocks', 'alphabet'],
    monthlyFee: 6500,
    qualification: 'Montessori diploma holders',
    openings: [
      'Mixed-age rooms in which children choose their work and finish it.',
      'A full set of Montessori materials, and a kitchen garden that the children tend.',
    ],
  },
  {
    titles: ['Day Care'],
    subjects: ['daycare', 'playgroup', 'after-school'],
    scenes: ['playground', 'rainbow'],
    monthlyFee: 7000,
    qualification: 'Staff trained in child first aid',
    openings: [
      'Fresh meals, a nap and outdoor play, with a note home every day.',
      'Care that fits office hours, with pick-up from nearby schools.',
    ],
  },
  {
    titles: ['School'],
    subjects: [
      'kindergarten',
      'primary-school',
      'middle-school',
      'secondary-school',
      'senior-secondary',
    ],
    scenes: ['schoolhouse', 'playground'],
    monthlyFee: 5500,
    qualification: 'All teachers hold a B.Ed.',
    openings: [
      'A neighbourhood school from kindergarten to Class 12, with 25 to a class.',
      'Projects, sport and a library period every day, from the early years on.',
    ],
  },
];

/** @type {Profile[]} see `generateListing.js` */
export const ACTIVITY_PROFILES = Object.entries({
  hobby: HOBBY_PROFILES,
  fitness: FITNESS_PROFILES,
  language: LANGUAGE_PROFILES,
  preschool: PRESCHOOL_PROFILES,
}).flatMap(([category, profiles]) => profiles.map((profile) => ({ ...profile, category })));
