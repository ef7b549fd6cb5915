import { formatDays, formatTimeRange } from '../dates.js';
import { formatFee, groupTimings } from '../listings/format.js';

/** Keeps the longest reply within the length of one message. */
const MAX_LINE_COUNT = 8;

/** "Mon, Wed, Fri · 4:30 – 6:00 pm", for a group from `groupTimings`. */
const formatTimingGroup = ({ days, start, end }) =>
  `${formatDays(days)} · ${formatTimeRange(start, end)}`;

/** Lists a listing's `timings` as the distinct texts that a learner can choose from. */
export const listPreferredTimes = (timings) => [
  ...new Set(groupTimings(timings).map(formatTimingGroup)),
];

const formatList = (heading, lines) => {
  if (lines.length === 0) return null;
  const bullets = lines.slice(0, MAX_LINE_COUNT).map((line) => `• ${line}`);
  const omittedCount = lines.length - bullets.length;
  return [heading, ...bullets, ...(omittedCount > 0 ? [`…and ${omittedCount} more`] : [])].join(
    '\n',
  );
};

const listListingReplies = ({ feePlans, currency, timings, freeDemo, address, modes }) => [
  {
    title: 'Fees',
    icon: 'wallet-outline',
    text: formatList(
      'Our fees:',
      feePlans.map(
        ({ title, amount, period }) => `${title}: ${formatFee(amount, currency, period)}`,
      ),
    ),
  },
  {
    title: 'Timings',
    icon: 'time-outline',
    text: formatList(
      'Our timings:',
      groupTimings(timings).map((group) =>
        group.label ? `${group.label}: ${formatTimingGroup(group)}` : formatTimingGroup(group),
      ),
    ),
  },
  {
    title: 'Free demo',
    icon: 'gift-outline',
    text: freeDemo && 'The first class is a free demo. Which day suits you?',
  },
  {
    title: 'Address',
    icon: 'location-outline',
    text: modes.includes('at_center') && address && `We are at ${address}.`,
  },
];

/**
 * Builds the provider's ready-made replies to `lead`, as `{title, icon, text}`. Those that quote `listing`
 * are left out while it is undefined.
 */
export const buildQuickReplies = (lead, listing) => {
  const [firstName] = lead.learnerName.split(' ');
  const greeting = firstName ? `Hello ${firstName}` : 'Hello';
  return [
    {
      title: 'Say hello',
      icon: 'hand-right-outline',
      text: `${greeting}, thank you for your enquiry.`,
    },
    ...(listing ? listListingReplies(listing) : []),
    {
      title: 'Suggest a call',
      icon: 'call-outline',
      text: lead.learnerPhone
        ? 'When is a good time to call you?'
        : 'If you share your number in this chat, I can call you to talk it over.',
    },
  ].filter(({ text }) => text);
};
