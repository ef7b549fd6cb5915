import { defineEntries } from './entries.js';

const MUSIC = defineEntries({
  guitar: ['Guitar', 'acoustic guitar', 'electric guitar'],
  keyboard: ['Keyboard', 'casio', 'synthesizer'],
  piano: ['Piano'],
  singing: ['Singing', 'vocals', 'western vocal', 'light music'],
  'carnatic-vocal': ['Carnatic vocal', 'carnatic', 'carnatic music', 'karnatic'],
  'hindustani-vocal': ['Hindustani vocal', 'hindustani', 'hindustani music'],
  violin: ['Violin'],
  drums: ['Drums', 'drum', 'drumming'],
  tabla: ['Tabla'],
  flute: ['Flute', 'bansuri'],
  harmonium: ['Harmonium'],
  sitar: ['Sitar'],
  veena: ['Veena', 'vina'],
  mridangam: ['Mridangam', 'mrudangam'],
  ukulele: ['Ukulele', 'ukelele'],
});

const DANCE = defineEntries({
  bharatanatyam: ['Bharatanatyam', 'bharatnatyam', 'bharathanatyam', 'bharat natyam'],
  kathak: ['Kathak'],
  'bollywood-dance': ['Bollywood dance', 'bollywood'],
  'hip-hop': ['Hip-hop', 'hiphop', 'western dance', 'street dance'],
  'contemporary-dance': ['Contemporary dance', 'contemporary'],
  ballet: ['Ballet'],
  salsa: ['Salsa', 'bachata', 'latin dance'],
  kuchipudi: ['Kuchipudi'],
  odissi: ['Odissi'],
  mohiniyattam: ['Mohiniyattam', 'mohiniattam'],
  'folk-dance': ['Folk dance', 'bhangra', 'garba'],
});

const ARTS = defineEntries({
  drawing: ['Drawing', 'sketching'],
  painting: ['Painting', 'watercolour', 'watercolor', 'oil painting'],
  crafts: ['Crafts', 'craft', 'origami'],
  pottery: ['Pottery', 'ceramics', 'clay modelling'],
  calligraphy: ['Calligraphy', 'handwriting'],
  photography: ['Photography'],
  sewing: ['Sewing', 'tailoring', 'stitching', 'embroidery'],
  knitting: ['Knitting', 'crochet'],
  mehndi: ['Mehndi', 'mehendi', 'henna'],
});

const SPORTS = defineEntries({
  cricket: ['Cricket'],
  football: ['Football', 'soccer'],
  badminton: ['Badminton', 'shuttle'],
  swimming: ['Swimming', 'swim'],
  tennis: ['Tennis', 'lawn tennis'],
  skating: ['Skating', 'roller skating'],
  basketball: ['Basketball'],
  'table-tennis': ['Table tennis', 'ping pong'],
  athletics: ['Athletics'],
  gymnastics: ['Gymnastics'],
  archery: ['Archery'],
});

const INTERESTS = defineEntries({
  chess: ['Chess'],
  abacus: ['Abacus', 'vedic maths', 'mental maths'],
  robotics: ['Robotics', 'arduino'],
  theatre: ['Theatre', 'theater', 'drama', 'acting'],
  cooking: ['Cooking', 'cookery'],
  baking: ['Baking', 'cake making'],
  'public-speaking': ['Public speaking', 'debate', 'elocution'],
  'creative-writing': ['Creative writing', 'storytelling'],
  gardening: ['Gardening'],
});

export const HOBBY_GROUPS = [
  { key: 'music', label: 'Music', subcategories: MUSIC },
  { key: 'dance', label: 'Dance', subcategories: DANCE },
  { key: 'art', label: 'Art and craft', subcategories: ARTS },
  { key: 'sports', label: 'Sports', subcategories: SPORTS },
  { key: 'interests', label: 'More interests', subcategories: INTERESTS },
];
