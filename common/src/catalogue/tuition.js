import { defineEntries, pickEntries } from './entries.js';
import { LANGUAGES } from './language.js';

const SCHOOL_SUBJECTS = [
  ...defineEntries({
    mathematics: [
      'Maths',
      'mathematics',
      'math',
      'algebra',
      'geometry',
      'calculus',
      'ganit',
      'गणित',
    ],
    science: ['Science', 'general science', 'vigyan', 'विज्ञान'],
  }),
  ...pickEntries(LANGUAGES, ['english', 'hindi']),
  ...defineEntries({
    physics: ['Physics'],
    chemistry: ['Chemistry', 'chem', 'organic chemistry'],
    biology: ['Biology', 'bio', 'botany', 'zoology'],
    'social-studies': ['Social studies', 'social science', 'sst'],
    'computer-science': ['Computer science', 'cs', 'informatics', 'computer applications'],
    accountancy: ['Accountancy', 'accounts', 'accounting'],
    economics: ['Economics', 'eco'],
    'business-studies': ['Business studies', 'commerce', 'bst'],
    'environmental-studies': ['EVS', 'environmental studies', 'environmental science'],
    history: ['History'],
    geography: ['Geography'],
    'political-science': ['Political science', 'civics', 'polity'],
    psychology: ['Psychology'],
    sociology: ['Sociology'],
    statistics: ['Statistics', 'stats'],
  }),
  ...pickEntries(LANGUAGES, ['sanskrit', 'kannada', 'tamil', 'telugu', 'malayalam', 'marathi']),
  ...pickEntries(LANGUAGES, ['bengali', 'gujarati', 'punjabi', 'odia', 'urdu']),
  ...pickEntries(LANGUAGES, ['french', 'german', 'spanish']),
];

const COLLEGE_SUBJECTS = [
  ...pickEntries(SCHOOL_SUBJECTS, ['mathematics', 'statistics', 'physics', 'chemistry', 'biology']),
  ...pickEntries(SCHOOL_SUBJECTS, ['computer-science', 'accountancy', 'economics']),
  ...defineEntries({
    'engineering-mathematics': ['Engineering maths', 'engineering mathematics'],
    'electrical-engineering': [
      'Electrical and electronics',
      'electrical engineering',
      'ece',
      'eee',
    ],
    'mechanical-engineering': ['Mechanical engineering', 'thermodynamics'],
    'civil-engineering': ['Civil engineering'],
    finance: ['Finance', 'financial management'],
    taxation: ['Taxation', 'income tax'],
    management: ['Management', 'bba', 'mba'],
    law: ['Law', 'llb'],
    medicine: ['Medicine', 'mbbs', 'anatomy', 'physiology'],
    pharmacy: ['Pharmacy', 'pharmacology', 'bpharm'],
    nursing: ['Nursing'],
  }),
  ...pickEntries(SCHOOL_SUBJECTS, ['english', 'psychology', 'sociology', 'history']),
];

const EXAM_SUBJECTS = [
  ...defineEntries({
    'exam-coaching': ['Exam coaching', 'entrance exams', 'competitive exams', 'test preparation'],
    aptitude: ['Aptitude', 'quantitative aptitude', 'quant'],
    reasoning: ['Reasoning', 'logical reasoning'],
    'general-studies': ['General studies', 'general knowledge', 'gk', 'current affairs'],
  }),
  ...pickEntries(COLLEGE_SUBJECTS, ['mathematics', 'physics', 'chemistry', 'biology', 'english']),
  ...pickEntries(COLLEGE_SUBJECTS, ['accountancy', 'taxation', 'law']),
];

const CAREER_COURSES = defineEntries({
  'computer-basics': ['Computer basics', 'basic computer', 'ms office'],
  coding: ['Coding', 'programming', 'scratch'],
  python: ['Python'],
  java: ['Java'],
  'web-development': ['Web development', 'javascript', 'full stack', 'react', 'html'],
  'data-science': ['Data science', 'machine learning', 'data analytics', 'ai'],
  excel: ['Excel', 'advanced excel', 'spreadsheets'],
  tally: ['Tally and GST', 'gst'],
  'digital-marketing': ['Digital marketing', 'seo'],
  'graphic-design': ['Graphic design', 'photoshop'],
  'c-programming': ['C and C++', 'c language', 'cpp'],
  'app-development': ['App development', 'android', 'flutter'],
  databases: ['SQL and databases', 'sql', 'dbms'],
  'cloud-computing': ['Cloud and DevOps', 'aws', 'devops'],
  'cyber-security': ['Cyber security', 'cybersecurity'],
  networking: ['Networking', 'ccna'],
  'software-testing': ['Software testing', 'selenium'],
  'ux-design': ['UI and UX design', 'ui ux', 'figma'],
  'video-editing': ['Video editing', 'animation'],
  autocad: ['AutoCAD', 'cad'],
  'interview-skills': ['Interview skills', 'soft skills', 'personality development'],
});

export const TUITION_GROUPS = [
  { key: 'school', label: 'School', subcategories: SCHOOL_SUBJECTS },
  { key: 'college', label: 'College', subcategories: COLLEGE_SUBJECTS },
  { key: 'exams', label: 'Entrance and job exams', subcategories: EXAM_SUBJECTS },
  { key: 'career', label: 'IT and career', subcategories: CAREER_COURSES },
];
