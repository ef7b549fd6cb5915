import { createLabelLookup } from './entries.js';

const CLASSROOM = ['tuition', 'language'];
const STUDIO = ['hobby', 'fitness'];
const ALL = [...CLASSROOM, ...STUDIO, 'preschool'];

/** `categories` are those whose editor offers the facility. */
export const FACILITIES = [
  ['study-material', 'Study material', 'book-outline', CLASSROOM],
  ['tests', 'Regular tests', 'clipboard-outline', CLASSROOM],
  ['doubt-sessions', 'Doubt-clearing sessions', 'help-circle-outline', ['tuition']],
  ['progress-reports', 'Progress reports', 'trending-up-outline', [...CLASSROOM, 'preschool']],
  ['recorded-classes', 'Recorded classes', 'play-circle-outline', CLASSROOM],
  ['library', 'Library', 'library-outline', [...CLASSROOM, 'preschool']],
  ['computer-lab', 'Computer lab', 'desktop-outline', ['tuition', 'preschool']],
  ['conversation-club', 'Conversation club', 'chatbubbles-outline', ['language']],
  ['certificate', 'Certificate', 'ribbon-outline', [...CLASSROOM, 'hobby']],
  ['equipment', 'Equipment provided', 'cube-outline', STUDIO],
  ['performances', 'Shows and contests', 'trophy-outline', ['hobby']],
  ['practice-room', 'Practice room', 'musical-notes-outline', ['hobby']],
  ['changing-rooms', 'Changing rooms', 'shirt-outline', STUDIO],
  ['lockers', 'Lockers', 'lock-closed-outline', ['fitness']],
  ['showers', 'Showers', 'rainy-outline', ['fitness']],
  ['diet-plans', 'Diet plans', 'nutrition-outline', ['fitness']],
  ['women-only', 'Women-only batches', 'woman-outline', STUDIO],
  ['play-area', 'Play area', 'football-outline', ['preschool']],
  ['meals', 'Meals', 'restaurant-outline', ['preschool']],
  ['nap-room', 'Nap room', 'bed-outline', ['preschool']],
  ['transport', 'Transport', 'bus-outline', ['tuition', 'preschool']],
  ['first-aid', 'First aid', 'medkit-outline', [...STUDIO, 'preschool']],
  ['air-conditioning', 'Air conditioning', 'snow-outline', ALL],
  ['cctv', 'CCTV', 'videocam-outline', ALL],
  ['parking', 'Parking', 'car-outline', ALL],
  ['wifi', 'Wi-Fi', 'wifi-outline', [...CLASSROOM, ...STUDIO]],
  ['drinking-water', 'Drinking water', 'water-outline', ALL],
  ['power-backup', 'Power backup', 'flash-outline', ALL],
  ['waiting-area', 'Waiting area', 'cafe-outline', ALL],
  ['wheelchair-access', 'Wheelchair access', 'accessibility-outline', ALL],
].map(([key, label, icon, categories]) => ({ key, label, icon, categories }));

/** A listing may also hold facilities in the provider's own words, which are their own labels. */
export const getFacilityLabel = createLabelLookup(FACILITIES);

export const getFacilityIcon = (key) =>
  FACILITIES.find((facility) => facility.key === key)?.icon ?? 'checkmark-circle-outline';
