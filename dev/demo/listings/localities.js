const INDIA = { country: 'IN', timeZone: 'Asia/Kolkata', currency: 'INR', feeRate: 1 };

/** Each locality is `[name, postcode, lat, lng, listingCount]`. `feeRate` converts a fee in rupees. */
const CITIES = [
  {
    city: 'Bengaluru',
    localities: [
      ['Indiranagar', '560038', 12.9745, 77.6405, 30],
      ['Domlur', '560071', 12.961, 77.6387, 14],
      ['Ulsoor', '560008', 12.9779, 77.6247, 12],
      ['CV Raman Nagar', '560093', 12.9855, 77.6631, 12],
      ['Koramangala', '560095', 12.9352, 77.6245, 26],
      ['Frazer Town', '560005', 12.9985, 77.6148, 10],
      ['HSR Layout', '560102', 12.9116, 77.6389, 14],
      ['Jayanagar', '560011', 12.9299, 77.5826, 16],
      ['JP Nagar', '560078', 12.9063, 77.5857, 10],
      ['BTM Layout', '560076', 12.9166, 77.6101, 10],
      ['Basavanagudi', '560004', 12.9421, 77.5754, 8],
      ['Malleswaram', '560003', 13.0031, 77.5704, 10],
      ['Rajajinagar', '560010', 12.9915, 77.5545, 8],
      ['Kalyan Nagar', '560043', 13.0238, 77.6431, 8],
      ['Marathahalli', '560037', 12.9569, 77.7011, 10],
      ['Whitefield', '560066', 12.9698, 77.75, 10],
      ['Hebbal', '560024', 13.0354, 77.5988, 6],
      ['Yelahanka', '560064', 13.1007, 77.5963, 5],
      ['Electronic City', '560100', 12.8452, 77.6602, 5],
    ],
  },
  {
    city: 'Mumbai',
    localities: [
      ['Andheri West', '400058', 19.1257, 72.8388, 8],
      ['Dadar', '400014', 19.0178, 72.8478, 8],
    ],
  },
  {
    city: 'New Delhi',
    localities: [
      ['Lajpat Nagar', '110024', 28.5677, 77.2433, 8],
      ['Saket', '110017', 28.5245, 77.2066, 8],
    ],
  },
  { city: 'Chennai', localities: [['Adyar', '600020', 13.0012, 80.2565, 10]] },
  { city: 'Hyderabad', localities: [['Ameerpet', '500016', 17.4375, 78.4483, 10]] },
  { city: 'Pune', localities: [['Kothrud', '411038', 18.5074, 73.8077, 10]] },
  { city: 'Kolkata', localities: [['Ballygunge', '700019', 22.528, 88.3659, 8]] },
  { city: 'Jaipur', localities: [['Malviya Nagar', '302017', 26.8549, 75.8243, 6]] },
  { city: 'Mysuru', localities: [['Kuvempunagar', '570023', 12.2866, 76.6277, 5]] },
  {
    city: 'London',
    country: 'GB',
    timeZone: 'Europe/London',
    currency: 'GBP',
    feeRate: 0.05,
    localities: [['Harrow', 'HA1', 51.5806, -0.342, 3]],
  },
  {
    city: 'Dubai',
    country: 'AE',
    timeZone: 'Asia/Dubai',
    currency: 'AED',
    feeRate: 0.2,
    localities: [['Al Karama', '', 25.2442, 55.3042, 3]],
  },
  {
    city: 'San Jose',
    country: 'US',
    timeZone: 'America/Los_Angeles',
    currency: 'USD',
    feeRate: 0.08,
    localities: [['Willow Glen', '95125', 37.3036, -121.8973, 3]],
  },
];

export const LOCALITIES = CITIES.flatMap(({ city, localities, ...region }) =>
  localities.map(([name, postcode, lat, lng, listingCount]) => ({
    ...INDIA,
    ...region,
    name,
    city,
    label: `${name}, ${city}`,
    postcode,
    lat,
    lng,
    listingCount,
  })),
);
