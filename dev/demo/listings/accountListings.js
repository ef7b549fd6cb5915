/** The listings of the demo tutor and the demo institute, in the shape that `generateListing` returns. */
import { LOCALITIES } from './localities.js';

const locateAt = (localityName, street) => {
  const locality = LOCALITIES.find(({ name }) => name === localityName);
  return {
    locality,
    address: `${street}, ${locality.label} ${locality.postcode}`,
    pin: { lat: locality.lat, lng: locality.lng },
  };
};

export const TUTOR_LISTING = {
  ...locateAt('Koramangala', '214, 6th Cross, 5th Block'),
  type: 'tutor',
  category: 'tuition',
  name: 'Meera’s Maths and Science',
  about:
    'I taught in a school for eight years before starting these classes at home. We begin each chapter with why it works, practise until it is easy, and write a short test every week. Parents hear from me every month.',
  groups: [
    { subjects: ['mathematics', 'science'], gradeFrom: 8, gradeTo: 10, boards: ['cbse', 'icse'] },
  ],
  modes: ['at_center', 'home_visit', 'online'],
  travelKm: 5,
  classFormats: ['one_to_one', 'group'],
  tutorGender: 'female',
  experienceYears: 12,
  qualifications: 'M.Sc. Mathematics, B.Ed.',
  freeDemo: true,
  facilities: ['study-material', 'tests', 'doubt-sessions', 'progress-reports', 'drinking-water'],
  contactPhone: '+919845054321',
  schedule: [
    { days: [1, 2, 3, 4, 5], start: '16:00', end: '20:00', label: 'Weekday batches' },
    { days: [6, 0], start: '09:00', end: '13:00', label: 'Weekend batches' },
  ],
  feePlans: [
    { title: 'One subject', amount: 250000, period: 'month' },
    { title: 'Maths and science', amount: 400000, period: 'month' },
    { title: 'Board revision course', amount: 900000, period: 'course' },
  ],
  scenes: ['geometry', 'chemistry', 'desk'],
};

export const INSTITUTE_LISTINGS = [
  ['Jayanagar', '48, 11th Main, 4th Block', ['graduation', 'physics', 'exam']],
  ['Indiranagar', '702, CMH Road', ['physics', 'exam', 'algebra']],
  ['Malleswaram', '19, Sampige Road', ['exam', 'biology']],
].map(([localityName, street, scenes]) => ({
  ...locateAt(localityName, street),
  type: 'institute',
  category: 'tuition',
  name: `Northstar Academy, ${localityName}`,
  about:
    'Board and entrance coaching under one roof. Each subject has its own teacher, every fortnight has a test, and the doubt desk stays open after class.',
  groups: [
    {
      subjects: ['physics', 'chemistry', 'mathematics', 'biology'],
      gradeFrom: 11,
      gradeTo: 12,
      boards: ['cbse', 'state'],
      exams: ['jee', 'neet'],
    },
    {
      subjects: ['mathematics', 'science'],
      gradeFrom: 8,
      gradeTo: 10,
      boards: ['cbse', 'icse', 'state'],
    },
  ],
  modes: ['at_center', 'online'],
  classFormats: ['group'],
  experienceYears: 16,
  qualifications: 'Postgraduate teachers in every subject',
  freeDemo: true,
  facilities: [
    'study-material',
    'tests',
    'doubt-sessions',
    'library',
    'air-conditioning',
    'cctv',
    'parking',
  ],
  contactPhone: '+919845067890',
  schedule: [
    { days: [1, 2, 3, 4, 5, 6], start: '06:30', end: '08:00', label: 'Morning batches' },
    { days: [1, 2, 3, 4, 5, 6], start: '16:30', end: '20:30', label: 'Evening batches' },
    { days: [0], start: '09:00', end: '12:00', label: 'Tests' },
  ],
  feePlans: [
    { title: 'Classes 8 to 10', amount: 350000, period: 'month' },
    { title: 'JEE or NEET', amount: 600000, period: 'month' },
    { title: 'Crash course', amount: 2400000, period: 'course' },
  ],
  scenes,
}));
