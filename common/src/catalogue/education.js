/** What an offering can state besides its subject. */
import { createLabelLookup, defineEntries, pickEntries } from './entries.js';
import { LANGUAGES } from './language.js';

export const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const BOARDS = defineEntries({
  cbse: ['CBSE', 'ncert'],
  icse: ['ICSE', 'isc', 'cisce'],
  state: ['State board', 'state syllabus', 'sslc', 'puc', 'hsc'],
  ib: ['IB', 'international baccalaureate'],
  igcse: ['IGCSE', 'cambridge', 'gcse', 'a level'],
  nios: ['NIOS', 'open school'],
});

export const EXAMS = defineEntries({
  jee: ['JEE', 'iit', 'iit jee', 'jee main', 'jee mains', 'jee advanced'],
  neet: ['NEET', 'medical entrance'],
  cuet: ['CUET'],
  cet: ['State CET', 'kcet', 'mht cet', 'eamcet', 'comedk'],
  olympiad: ['Olympiads', 'ntse'],
  ca: ['CA', 'chartered accountancy', 'ca foundation', 'ca inter'],
  upsc: ['UPSC', 'ias', 'civil services'],
  banking: ['Banking', 'bank exams', 'bank po', 'ibps', 'sbi po'],
  ssc: ['SSC CGL', 'staff selection'],
  railways: ['Railways', 'rrb'],
  nda: ['NDA', 'cds'],
  clat: ['CLAT', 'law entrance'],
  cat: ['CAT', 'mba entrance'],
  gate: ['GATE'],
  ctet: ['CTET', 'tet'],
  sat: ['SAT'],
  gre: ['GRE'],
  gmat: ['GMAT'],
  ielts: ['IELTS'],
  toefl: ['TOEFL'],
  pte: ['PTE'],
  delf: ['DELF', 'dalf', 'tef'],
  goethe: ['Goethe', 'testdaf'],
  dele: ['DELE'],
  jlpt: ['JLPT'],
  hsk: ['HSK'],
  topik: ['TOPIK'],
});

/** The keys of the exams that are taken from school. */
export const SCHOOL_EXAMS = ['jee', 'neet', 'cuet', 'cet', 'olympiad', 'ca', 'nda', 'clat', 'sat'];

/** The keys of the proficiency exams of each language. */
export const LANGUAGE_EXAMS = {
  english: ['ielts', 'toefl', 'pte'],
  french: ['delf'],
  german: ['goethe'],
  spanish: ['dele'],
  japanese: ['jlpt'],
  mandarin: ['hsk'],
  korean: ['topik'],
};

/** Languages of instruction. They have no aliases, since those name the language as a subject. */
export const MEDIUMS = [
  ...pickEntries(LANGUAGES, ['english', 'hindi', 'kannada', 'tamil', 'telugu', 'malayalam']),
  ...pickEntries(LANGUAGES, ['marathi', 'bengali', 'gujarati', 'punjabi', 'odia', 'urdu']),
].map((language) => ({ ...language, aliases: [] }));

export const COLLEGE_LEVELS = defineEntries({
  diploma: ['Diploma'],
  undergraduate: ['Undergraduate'],
  postgraduate: ['Postgraduate'],
});

export const SKILL_LEVELS = defineEntries({
  beginner: ['Beginner'],
  intermediate: ['Intermediate'],
  advanced: ['Advanced'],
});

export const LEVELS = [...COLLEGE_LEVELS, ...SKILL_LEVELS];

export const getBoardLabel = createLabelLookup(BOARDS);
export const getExamLabel = createLabelLookup(EXAMS);
export const getMediumLabel = createLabelLookup(MEDIUMS);
export const getLevelLabel = createLabelLookup(LEVELS);
