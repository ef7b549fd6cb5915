const defineGrades = (subjects, gradeFrom, gradeTo, boards, scope) => ({
  subjects,
  gradeFrom,
  gradeTo,
  boards,
  ...scope,
});

/** @type {Profile[]} see `generateListing.js` */
export const TUITION_PROFILES = [
  {
    titles: ['Maths Tuition', 'Maths Academy'],
    groups: [defineGrades(['mathematics'], 8, 12, ['cbse', 'icse'])],
    scenes: ['algebra', 'geometry', 'desk'],
    monthlyFee: 3000,
    qualification: 'M.Sc. Mathematics, B.Ed.',
    openings: [
      'Maths taught from first principles, with the textbook finished by November and papers after that.',
      'For students who can follow maths in class but freeze in the exam: lots of timed practice, calmly reviewed.',
    ],
  },
  {
    titles: ['Maths and Science', 'Tutorials'],
    groups: [defineGrades(['mathematics', 'science'], 6, 10, ['cbse', 'state'])],
    scenes: ['geometry', 'physics', 'chemistry', 'desk'],
    monthlyFee: 2500,
    qualification: 'B.Sc., B.Ed.',
    openings: [
      'Maths and science in step with the school, with a small experiment for most chapters.',
      'Homework help, weekly worksheets and a revision plan before every school exam.',
    ],
  },
  {
    titles: ['Home Tuition', 'Study Circle'],
    groups: [
      defineGrades(['english', 'mathematics', 'environmental-studies', 'hindi'], 1, 5, [
        'cbse',
        'icse',
      ]),
    ],
    scenes: ['alphabet', 'desk', 'geography'],
    monthlyFee: 1500,
    qualification: 'B.A., Diploma in Elementary Education',
    openings: [
      'A quiet hour after school for homework, reading aloud and tables.',
      'All subjects for primary children, with extra care for handwriting and spelling.',
    ],
  },
  {
    titles: ['Physics Classes', 'JEE Academy'],
    groups: [
      defineGrades(['physics', 'mathematics'], 11, 12, ['cbse', 'state'], {
        exams: ['jee', 'cet'],
      }),
    ],
    scenes: ['physics', 'algebra', 'exam'],
    monthlyFee: 6000,
    qualification: 'M.Tech.',
    openings: [
      'Board and JEE preparation together, so that neither is left for the last month.',
      'Problem solving for JEE in small batches, with a full mock test every second Sunday.',
    ],
  },
  {
    titles: ['Biology and Chemistry', 'NEET Coaching'],
    groups: [
      defineGrades(['biology', 'chemistry'], 11, 12, ['cbse', 'state'], { exams: ['neet'] }),
    ],
    scenes: ['biology', 'chemistry', 'exam'],
    monthlyFee: 5500,
    qualification: 'Ph.D. Biochemistry',
    openings: [
      'NCERT line by line, then ten years of NEET questions on each chapter.',
      'Diagrams, mnemonics and daily quizzes for NEET. Repeaters have a batch of their own.',
    ],
  },
  {
    titles: ['Commerce Classes', 'Commerce Academy'],
    groups: [
      defineGrades(['accountancy', 'economics', 'business-studies'], 11, 12, ['cbse', 'icse']),
      { subjects: ['accountancy'], exams: ['ca'] },
    ],
    scenes: ['commerce', 'data', 'graduation'],
    monthlyFee: 3500,
    qualification: 'Chartered Accountant, M.Com.',
    openings: [
      'Accounts and economics explained with the books of real small businesses.',
      'From journal entries to company accounts, with a CA Foundation track for those who want it.',
    ],
  },
  {
    titles: ['English Tuition', 'Learning Centre'],
    groups: [defineGrades(['english', 'social-studies'], 5, 10, ['icse', 'cbse'])],
    scenes: ['geography', 'alphabet', 'desk'],
    monthlyFee: 2200,
    qualification: 'M.A. English, B.Ed.',
    openings: [
      'Grammar, literature and essay writing, with every answer marked in detail.',
      'History and literature as stories first and as answers second, with map work each week.',
    ],
  },
  {
    titles: ['IB and IGCSE Tuition', 'International Tutors'],
    groups: [defineGrades(['mathematics', 'physics', 'chemistry'], 9, 12, ['ib', 'igcse'])],
    scenes: ['chemistry', 'algebra', 'graduation'],
    monthlyFee: 8000,
    qualification: 'M.Sc. Physics, PGCE',
    openings: [
      'Past papers, mark schemes and guidance on internal assessments.',
      'Help at standard and higher level, planned round each school’s own calendar.',
    ],
  },
  {
    titles: ['Board Exam Coaching', 'Coaching Centre'],
    groups: [
      defineGrades(['mathematics', 'science', 'social-studies'], 9, 10, ['cbse', 'nios'], {
        mediums: ['english', 'hindi'],
      }),
    ],
    scenes: ['exam', 'desk', 'geometry'],
    monthlyFee: 1800,
    qualification: 'M.Sc., B.Ed.',
    openings: [
      'कक्षा 9 और 10 की पूरी तैयारी। Lessons are in Hindi or English, as the student prefers.',
      'A steady routine for the board year: learn on weekdays, test on Saturday.',
    ],
  },
  {
    titles: ['Exam Coaching', 'Career Institute'],
    groups: [
      {
        subjects: ['general-studies', 'aptitude', 'reasoning'],
        exams: ['upsc', 'banking', 'cuet'],
      },
    ],
    scenes: ['graduation', 'exam', 'geography'],
    monthlyFee: 4500,
    qualification: 'M.A. Public Administration',
    openings: [
      'Daily current affairs, speed drills and answer writing for government and bank exams.',
      'Batches timed for working aspirants, with sectional tests and mock interviews.',
    ],
  },
  {
    titles: ['Coding Classes', 'Code School'],
    groups: [{ subjects: ['python', 'web-development', 'data-science'], level: 'beginner' }],
    scenes: ['coding', 'data'],
    monthlyFee: 5000,
    qualification: 'B.E. Computer Science',
    openings: [
      'Learn by building: three working projects by the end, each reviewed line by line.',
      'Programming for complete beginners and career changers. Bring a laptop.',
    ],
  },
  {
    titles: ['Computer Classes', 'Computer Institute'],
    groups: [{ subjects: ['excel', 'tally', 'computer-basics'] }],
    scenes: ['data', 'commerce'],
    monthlyFee: 2000,
    qualification: 'M.Com., Diploma in Computer Applications',
    openings: [
      'Office skills for a first job: spreadsheets, invoices and GST returns.',
      'One computer for each student, and practice hours outside class.',
    ],
  },
  {
    titles: ['Engineering Maths', 'Degree Tutorials'],
    groups: [{ subjects: ['engineering-mathematics', 'statistics'], level: 'undergraduate' }],
    scenes: ['algebra', 'graduation'],
    monthlyFee: 3500,
    qualification: 'Ph.D. Applied Mathematics',
    openings: [
      'Semester maths, unit by unit, with short courses for clearing backlogs.',
      'Transforms, probability and numerical methods, worked from university papers.',
    ],
  },
].map((profile) => ({ ...profile, category: 'tuition' }));
