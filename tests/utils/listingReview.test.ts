import { listListingChanges } from '../../utils/listingReview';
import { buildListing } from '../support/records/listings';

function buildContentWithPhotos(photoIds: string[]) {
  return { ...buildListing(), photos: photoIds.map((id) => ({ id })) };
}

it('lists only the fields that differ from the approved ones', () => {
  const changes = listListingChanges(
    buildListing({ rentPaise: 20_000_00 }),
    buildListing({ rentPaise: 22_000_00 })
  );

  expect(changes).toEqual([{ label: 'Rent', before: '₹20,000', after: '₹22,000' }]);
});

it('reports a field that has been emptied', () => {
  const changes = listListingChanges(
    buildListing({ areaSqft: 900 }),
    buildListing({ areaSqft: null })
  );

  expect(changes).toEqual([{ label: 'Area', before: '900 sq ft', after: 'Not given' }]);
});

it('ignores the order of amenities', () => {
  const changes = listListingChanges(
    buildListing({ amenities: ['lift', 'gym'] }),
    buildListing({ amenities: ['gym', 'lift'] })
  );

  expect(changes).toEqual([]);
});

it.each([
  [['a', 'c', 'd'], '3 photos (2 new, 1 removed)'],
  [['b', 'a'], '2 photos (reordered)'],
])('describes photos a and b that became %j as %s', (photoIds, after) => {
  const changes = listListingChanges(
    buildContentWithPhotos(['a', 'b']),
    buildContentWithPhotos(photoIds)
  );

  expect(changes).toEqual([{ label: 'Photos', before: '2 photos', after }]);
});
