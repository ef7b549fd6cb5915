import { formatPlainAmount } from '@chalklane/common/money';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const TYPES_BY_CATEGORY = { fitness: 'SportsActivityLocation', preschool: 'Preschool' };

const buildLocation = ({ address, addressPrivate, locality, country, lat, lng }) => {
  const area = { '@type': 'PostalAddress', addressLocality: locality, addressCountry: country };
  if (addressPrivate) return { address: area };
  return {
    address: { ...area, streetAddress: address },
    geo: { '@type': 'GeoCoordinates', latitude: lat, longitude: lng },
  };
};

const buildStructuredData = (listing, description) => ({
  '@context': 'https://schema.org',
  '@type': ['LocalBusiness', TYPES_BY_CATEGORY[listing.category] ?? 'EducationalOrganization'],
  name: listing.name,
  description: listing.about || description,
  url: listing.publicUrl,
  image: listing.photos.length > 0 ? listing.photos : undefined,
  ...buildLocation(listing),
  openingHoursSpecification: listing.timings.map(({ dayOfWeek, start, end }) => ({
    '@type': 'OpeningHoursSpecification',
    dayOfWeek: DAY_NAMES[dayOfWeek],
    opens: start,
    closes: end,
  })),
  makesOffer: listing.feePlans.map(({ title, amount, period }) => ({
    '@type': 'Offer',
    name: title,
    priceSpecification: {
      '@type': 'UnitPriceSpecification',
      price: formatPlainAmount(amount, listing.currency),
      priceCurrency: listing.currency,
      unitText: period,
    },
  })),
  ...(listing.ratingCount > 0 && {
    aggregateRating: {
      '@type': 'AggregateRating',
      ratingValue: Number(listing.ratingAvg.toFixed(2)),
      ratingCount: listing.ratingCount,
    },
  }),
});

/** Returns schema.org JSON-LD that is safe inside a script element: no text of it can close the tag. */
export const serializeStructuredData = (listing, description) =>
  JSON.stringify(buildStructuredData(listing, description)).replaceAll('<', '\\u003c');
