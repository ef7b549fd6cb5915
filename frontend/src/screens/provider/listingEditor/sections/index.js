import {
  getCategoryLabel,
  getFacilityLabel,
  getListingTypeLabel,
} from '@chalklane/common/catalogue';
import { formatDays, formatTimeRange } from '@chalklane/common/dates';
import {
  describeOfferings,
  formatFee,
  formatLabels,
  groupTimings,
} from '@chalklane/common/listings/format';
import { listAllOfferings } from '@chalklane/common/listings/offerings';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { AboutSection } from './AboutSection';
import { AddressSection } from './AddressSection';
import { BasicsSection } from './BasicsSection';
import { FacilitiesSection } from './FacilitiesSection';
import { FeesSection } from './FeesSection';
import { PhotosSection } from './PhotosSection';
import { SubjectsSection } from './SubjectsSection';
import { TimingsSection } from './TimingsSection';

/**
 * @typedef {object} EditorSection
 * @property {string[]} fields the form fields that it edits
 * @property {{title: string, description: string}} heading
 * @property {object} [categoryHeadings] replaces `heading`, by category key
 * @property {(fields: object) => string} summarize its line in the overview; empty if nothing is set
 * @property {React.ComponentType} Component takes `{form, fields, listing, isDraft, photoUploads}`
 */

const REQUIRED_SECTIONS = [
  {
    key: 'basics',
    label: 'Basics',
    icon: 'storefront-outline',
    fields: ['name', 'type', 'category'],
    heading: {
      title: 'Introduce your classes',
      description: 'This is the first thing learners see.',
    },
    summarize: ({ name, type, category }) =>
      category && joinCaption([name, getListingTypeLabel(type), getCategoryLabel(category)]),
    Component: BasicsSection,
  },
  {
    key: 'subjects',
    label: 'Subjects',
    icon: 'book-outline',
    fields: ['subcategories', 'offerings'],
    heading: {
      title: 'What do you teach?',
      description: 'Learners search by these.',
    },
    categoryHeadings: {
      preschool: {
        title: 'Which levels do you offer?',
        description: 'Parents search by these.',
      },
    },
    summarize: (fields) => describeOfferings(listAllOfferings(fields)).join('\n'),
    Component: SubjectsSection,
  },
  {
    key: 'address',
    label: 'Address',
    icon: 'location-outline',
    fields: ['address', 'addressPrivate', 'lat', 'lng', 'locationApproximate', 'modes', 'travelKm'],
    heading: {
      title: 'Where do you teach?',
      description: 'Learners see how far you are from them.',
    },
    summarize: ({ address, addressPrivate }) =>
      address && joinCaption([addressPrivate && 'Private', address]),
    Component: AddressSection,
  },
  {
    key: 'timings',
    label: 'Timings',
    icon: 'time-outline',
    fields: ['timings', 'timeZone'],
    heading: {
      title: 'When are your classes?',
      description: 'Choose the days with the same hours.',
    },
    summarize: ({ timings }) =>
      groupTimings(timings)
        .map(({ days, start, end }) => joinCaption([formatDays(days), formatTimeRange(start, end)]))
        .join('\n'),
    Component: TimingsSection,
  },
  {
    key: 'fees',
    label: 'Fees',
    icon: 'wallet-outline',
    fields: ['feePlans', 'currency'],
    heading: {
      title: 'What do you charge?',
      description: 'Learners pay you directly. We take nothing.',
    },
    summarize: ({ feePlans, currency }) =>
      joinCaption(feePlans.map(({ amount, period }) => formatFee(amount, currency, period))),
    Component: FeesSection,
  },
];

const OPTIONAL_SECTIONS = [
  {
    key: 'photos',
    label: 'Photos',
    icon: 'images-outline',
    fields: ['photos'],
    heading: {
      title: 'Show your classes',
      description: 'Tap a photo to move or remove it.',
    },
    summarize: ({ photos }) => photos.length > 0 && formatCount(photos.length, 'photo'),
    Component: PhotosSection,
  },
  {
    key: 'about',
    label: 'About',
    icon: 'person-outline',
    fields: [
      'about',
      'qualifications',
      'experienceYears',
      'freeDemo',
      'classFormats',
      'ageGroups',
      'tutorGender',
      'contactPhone',
    ],
    heading: {
      title: 'What should learners know?',
      description: 'All of this is optional, and often asked.',
    },
    summarize: ({ about, qualifications, experienceYears, freeDemo }) =>
      joinCaption([
        experienceYears > 0 && formatCount(experienceYears, 'year'),
        qualifications,
        freeDemo && 'Free demo',
      ]) || about,
    Component: AboutSection,
  },
  {
    key: 'facilities',
    label: 'Facilities',
    icon: 'grid-outline',
    fields: ['facilities'],
    heading: { title: 'What do you provide?', description: 'Choose all that apply.' },
    summarize: ({ facilities }) => formatLabels(facilities, getFacilityLabel, 3),
    Component: FacilitiesSection,
  },
];

/** @type {EditorSection[]} */
export const SECTIONS = [...REQUIRED_SECTIONS, ...OPTIONAL_SECTIONS];

export const OVERVIEW = {
  key: 'overview',
  label: 'Review',
  fields: [],
  heading: { title: 'Review and publish', description: 'You can change any of this later.' },
};

export const STEPS = [...REQUIRED_SECTIONS, OVERVIEW];

export const findSectionOfField = (field) => SECTIONS.find(({ fields }) => fields.includes(field));

export const getPageHeading = (page, { category }) =>
  page.categoryHeadings?.[category] ?? page.heading;
