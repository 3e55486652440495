import type { GeoPoint } from '../../types/api';

interface Locality extends GeoPoint {
  name: string;
}

/** The neighbourhoods that the stand-in map names. Where two labels overlap, the earlier one is drawn. */
export const LOCALITIES: Locality[] = [
  // Bengaluru
  { name: 'Koramangala', lat: 12.934, lng: 77.63 },
  { name: 'HSR Layout', lat: 12.913, lng: 77.645 },
  { name: 'Indiranagar', lat: 12.978, lng: 77.641 },
  { name: 'BTM Layout', lat: 12.912, lng: 77.609 },
  { name: 'Whitefield', lat: 12.97, lng: 77.75 },
  { name: 'J.P. Nagar', lat: 12.905, lng: 77.579 },
  { name: 'Bellandur', lat: 12.926, lng: 77.676 },
  { name: 'Jayanagar', lat: 12.927, lng: 77.585 },
  { name: 'Marathahalli', lat: 12.957, lng: 77.701 },
  { name: 'Electronic City', lat: 12.845, lng: 77.66 },
  { name: 'Hebbal', lat: 13.036, lng: 77.597 },
  { name: 'Malleshwaram', lat: 12.998, lng: 77.57 },
  { name: 'Sarjapur Road', lat: 12.912, lng: 77.685 },
  { name: 'Banashankari', lat: 12.921, lng: 77.567 },
  // Mumbai
  { name: 'Andheri West', lat: 19.131, lng: 72.832 },
  { name: 'Powai', lat: 19.116, lng: 72.909 },
  { name: 'Bandra West', lat: 19.062, lng: 72.832 },
  { name: 'Ghatkopar East', lat: 19.081, lng: 72.909 },
  { name: 'Malad West', lat: 19.186, lng: 72.838 },
  // Hyderabad
  { name: 'Madhapur', lat: 17.444, lng: 78.394 },
  { name: 'Gachibowli', lat: 17.44, lng: 78.349 },
  { name: 'Kondapur', lat: 17.465, lng: 78.359 },
  { name: 'Kukatpally', lat: 17.488, lng: 78.41 },
  { name: 'Banjara Hills', lat: 17.416, lng: 78.435 },
  // Pune
  { name: 'Kothrud', lat: 18.507, lng: 73.808 },
  { name: 'Baner', lat: 18.559, lng: 73.787 },
  { name: 'Viman Nagar', lat: 18.564, lng: 73.913 },
  { name: 'Hinjewadi', lat: 18.591, lng: 73.739 },
  { name: 'Kharadi', lat: 18.552, lng: 73.942 },
  // Chennai
  { name: 'Anna Nagar', lat: 13.085, lng: 80.21 },
  { name: 'Adyar', lat: 13.001, lng: 80.257 },
  { name: 'Velachery', lat: 12.979, lng: 80.221 },
  { name: 'T. Nagar', lat: 13.042, lng: 80.24 },
  { name: 'Thoraipakkam', lat: 12.942, lng: 80.236 },
  // Delhi
  { name: 'Saket', lat: 28.523, lng: 77.207 },
  { name: 'Lajpat Nagar', lat: 28.568, lng: 77.243 },
  { name: 'Mayur Vihar', lat: 28.607, lng: 77.296 },
  { name: 'Hauz Khas', lat: 28.549, lng: 77.2 },
  { name: 'Rohini', lat: 28.715, lng: 77.124 },
  // Gurugram
  { name: 'DLF Phase 3', lat: 28.492, lng: 77.097 },
  { name: 'Sector 56', lat: 28.424, lng: 77.1 },
  { name: 'Sushant Lok', lat: 28.462, lng: 77.081 },
  { name: 'Sector 49', lat: 28.413, lng: 77.049 },
  { name: 'Palam Vihar', lat: 28.503, lng: 77.034 },
  // Kolkata
  { name: 'Salt Lake', lat: 22.59, lng: 88.422 },
  { name: 'New Town', lat: 22.581, lng: 88.463 },
  { name: 'Ballygunge', lat: 22.528, lng: 88.366 },
  { name: 'Tollygunge', lat: 22.494, lng: 88.35 },
  { name: 'Jadavpur', lat: 22.495, lng: 88.371 },
];
