const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export const getCountryName = (country) => countryNames.of(country);

const buildLabel = ({ key, name, parentName, stateName, country, postcode }) => {
  const areaName = [parentName, stateName, getCountryName(country)].find(
    (candidate) => candidate && candidate !== name,
  );
  const label = areaName ? `${name}, ${areaName}` : name;
  return key === postcode ? `${label} ${postcode}` : label;
};

/** Converts a row of `place_names` to the API's place. `region` holds what `label` leaves out. */
export const toPlace = (row) => {
  const label = buildLabel(row);
  return {
    placeId: String(row.placeId),
    label,
    region: [row.stateName, getCountryName(row.country)]
      .filter((name) => name && name !== row.name && !label.includes(`, ${name}`))
      .join(', '),
    lat: row.lat,
    lng: row.lng,
    precision: row.precision,
    country: row.country,
    timeZone: row.timeZone,
    currency: row.currency,
  };
};
