import type { Listing } from '../types/api';
import { callApi } from './httpClient';

export function getListing(propertyId: string): Promise<Listing> {
  return callApi('get', '/properties/{id}', { params: { id: propertyId } });
}
