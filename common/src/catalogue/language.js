import { defineEntries } from './entries.js';

const ENGLISH = defineEntries({
  english: ['English', 'english grammar', 'english literature'],
  'spoken-english': ['Spoken English', 'english speaking', 'english conversation'],
  'business-english': ['Business English', 'corporate english'],
});

const FOREIGN_LANGUAGES = defineEntries({
  french: ['French', 'francais'],
  german: ['German', 'deutsch'],
  spanish: ['Spanish', 'espanol'],
  japanese: ['Japanese', 'nihongo'],
  mandarin: ['Mandarin', 'chinese'],
  korean: ['Korean'],
  arabic: ['Arabic'],
  italian: ['Italian'],
  portuguese: ['Portuguese'],
  russian: ['Russian'],
  dutch: ['Dutch'],
});

const INDIAN_LANGUAGES = defineEntries({
  hindi: ['Hindi', 'हिंदी', 'हिन्दी'],
  kannada: ['Kannada', 'ಕನ್ನಡ'],
  tamil: ['Tamil', 'தமிழ்'],
  telugu: ['Telugu', 'తెలుగు'],
  malayalam: ['Malayalam'],
  marathi: ['Marathi', 'मराठी'],
  bengali: ['Bengali', 'bangla'],
  gujarati: ['Gujarati'],
  punjabi: ['Punjabi'],
  odia: ['Odia', 'oriya'],
  urdu: ['Urdu'],
  sanskrit: ['Sanskrit', 'samskrit', 'संस्कृत'],
  'sign-language': ['Sign language', 'isl'],
});

export const LANGUAGES = [...ENGLISH, ...FOREIGN_LANGUAGES, ...INDIAN_LANGUAGES];

export const LANGUAGE_GROUPS = [
  { key: 'english', label: 'English', subcategories: ENGLISH },
  { key: 'foreign', label: 'Foreign languages', subcategories: FOREIGN_LANGUAGES },
  { key: 'indian', label: 'Indian languages', subcategories: INDIAN_LANGUAGES },
];
