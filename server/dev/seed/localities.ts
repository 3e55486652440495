import type { CityName } from './cities.js';

/** `typicalRent` is the monthly rent of a semi-furnished 2 BHK flat, in rupees. */
export type Locality = [
  name: string,
  lat: number,
  lng: number,
  typicalRent: number,
  landmark: string,
];

export const LOCALITIES: Record<CityName, Locality[]> = {
  Bengaluru: [
    ['Koramangala, 4th Block', 12.9338, 77.6305, 30_000, 'Sony World Junction'],
    ['HSR Layout, Sector 1', 12.9185, 77.6498, 25_000, 'Agara Lake'],
    ['Indiranagar', 12.9784, 77.6408, 36_000, 'Indiranagar metro station'],
    ['BTM Layout, 2nd Stage', 12.9125, 77.6095, 20_000, 'Madiwala Lake'],
    ['Whitefield', 12.9698, 77.75, 25_000, 'ITPL'],
    ['HSR Layout, Sector 2', 12.9096, 77.6486, 24_000, '27th Main Road'],
    ['J.P. Nagar, 6th Phase', 12.9045, 77.5795, 21_000, 'J.P. Nagar metro station'],
    ['Bellandur', 12.926, 77.6762, 28_000, 'Ecospace Business Park'],
    ['Jayanagar, 4th Block', 12.9271, 77.5845, 27_000, 'Jayanagar metro station'],
    ['HSR Layout, Sector 7', 12.9088, 77.6335, 23_000, 'the BDA Complex'],
    ['Marathahalli', 12.9569, 77.7011, 21_000, 'Outer Ring Road'],
    ['Koramangala, 6th Block', 12.9385, 77.6215, 29_000, 'Koramangala Club'],
    ['Electronic City, Phase 1', 12.8452, 77.6602, 16_000, 'the elevated expressway'],
    ['Hebbal', 13.0358, 77.597, 24_000, 'Manyata Tech Park'],
    ['Malleshwaram', 12.9985, 77.5702, 26_000, 'Sampige Road metro station'],
    ['Sarjapur Road', 12.9121, 77.6852, 24_000, 'Kaikondrahalli Lake'],
    ['Banashankari', 12.9215, 77.5665, 18_000, 'Banashankari metro station'],
  ],
  Mumbai: [
    ['Andheri West', 19.1305, 72.8325, 62_000, 'D.N. Nagar metro station'],
    ['Powai', 19.1165, 72.9095, 58_000, 'Hiranandani Gardens'],
    ['Bandra West', 19.0625, 72.8315, 95_000, 'Linking Road'],
    ['Ghatkopar East', 19.0815, 72.9095, 45_000, 'Ghatkopar metro station'],
    ['Malad West', 19.1865, 72.8385, 42_000, 'Malad West metro station'],
  ],
  Hyderabad: [
    ['Madhapur', 17.4435, 78.3945, 29_000, 'Madhapur metro station'],
    ['Gachibowli', 17.4401, 78.3489, 28_000, 'the Financial District'],
    ['Kondapur', 17.4655, 78.3585, 25_000, 'the Botanical Garden'],
    ['Kukatpally', 17.4875, 78.4105, 19_000, 'Kukatpally metro station'],
    ['Banjara Hills', 17.4156, 78.4347, 34_000, 'KBR Park'],
  ],
  Pune: [
    ['Kothrud', 18.5074, 73.8077, 23_000, 'Vanaz metro station'],
    ['Baner', 18.559, 73.7868, 27_000, 'Balewadi High Street'],
    ['Viman Nagar', 18.5645, 73.9135, 29_000, 'Ramwadi metro station'],
    ['Hinjewadi, Phase 1', 18.5912, 73.7389, 21_000, 'Rajiv Gandhi Infotech Park'],
    ['Kharadi', 18.5515, 73.9422, 25_000, 'EON IT Park'],
  ],
  Chennai: [
    ['Anna Nagar', 13.085, 80.2101, 27_000, 'Anna Nagar Tower metro station'],
    ['Adyar', 13.0012, 80.2565, 30_000, 'Elliot’s Beach'],
    ['Velachery', 12.9791, 80.2209, 20_000, 'Velachery railway station'],
    ['T. Nagar', 13.0418, 80.2401, 28_000, 'Teynampet metro station'],
    ['Thoraipakkam', 12.9416, 80.2362, 19_000, 'the OMR IT corridor'],
  ],
  Delhi: [
    ['Saket', 28.5235, 77.2075, 36_000, 'Saket metro station'],
    ['Lajpat Nagar', 28.5677, 77.2433, 33_000, 'Central Market'],
    ['Mayur Vihar, Phase 1', 28.6065, 77.2955, 25_000, 'Mayur Vihar metro station'],
    ['Hauz Khas', 28.5494, 77.2001, 46_000, 'Deer Park'],
    ['Rohini, Sector 9', 28.7155, 77.1245, 22_000, 'Rohini West metro station'],
  ],
  Gurugram: [
    ['DLF Phase 3', 28.4925, 77.0975, 38_000, 'Moulsari Avenue metro station'],
    ['Sector 56', 28.4245, 77.1005, 31_000, 'Sector 55–56 metro station'],
    ['Sushant Lok, Phase 1', 28.4615, 77.0805, 36_000, 'Galleria Market'],
    ['Sector 49', 28.4125, 77.0495, 30_000, 'Sohna Road'],
    ['Palam Vihar', 28.5025, 77.0345, 23_000, 'Ansal Plaza'],
  ],
  Kolkata: [
    ['Salt Lake, Sector 2', 22.5895, 88.4225, 21_000, 'Karunamoyee metro station'],
    ['New Town', 22.5815, 88.4625, 19_000, 'Biswa Bangla Gate'],
    ['Ballygunge', 22.528, 88.3659, 30_000, 'Gariahat Market'],
    ['Tollygunge', 22.4935, 88.3495, 16_000, 'Mahanayak Uttam Kumar metro station'],
    ['Jadavpur', 22.4955, 88.3709, 15_000, 'Jadavpur University'],
  ],
};
