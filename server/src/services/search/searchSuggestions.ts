import type { Queryable } from '../../db/client.js';
import { toBusinessDate } from '../../domain/dates.js';
import { NotFoundError } from '../../domain/errors.js';
import {
  listNamesWithin,
  listSearchableLocalities,
  selectOutermost,
  type Locality,
} from '../../domain/search/localities.js';
import { suggestLocalities, type LocalityMatch } from '../../domain/search/localityMatching.js';
import { parseTypedSearch } from '../../domain/search/typedSearch.js';
import { findCity } from '../../repositories/cities.js';
import { countListingsByLocality } from '../../repositories/searchAggregates.js';
import type {
  LocalitySuggestion,
  SearchSuggestions,
  SuggestionQuery,
} from '../../schemas/search.js';
import type { ServiceContext } from '../context.js';
import { listCityLocalities } from './cityLocalities.js';

const MAX_SUGGESTION_COUNT = 6;
/** Bounds the work for a short text that matches most of a large city's localities. */
const MAX_RANKED_COUNT = 50;

type HomeCounts = Map<string | null, number>;

/** The closest matches first, and among equals the one with the most homes. */
function rankMatches(
  matches: LocalityMatch[],
  storedLocalities: Locality[],
  homeCounts: HomeCounts
): LocalitySuggestion[] {
  const countHomes = (locality: Locality): number =>
    listNamesWithin(locality, storedLocalities).reduce(
      (sum, name) => sum + (homeCounts.get(name) ?? 0),
      0
    );
  return matches
    .map(({ locality, cost }) => ({ name: locality.name, cost, homeCount: countHomes(locality) }))
    .sort((first, second) => first.cost - second.cost || second.homeCount - first.homeCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}

async function listPopularLocalities(
  db: Queryable,
  cityId: string,
  storedLocalities: Locality[]
): Promise<LocalitySuggestion[]> {
  const homeCounts = await countListingsByLocality(db, { cityId });
  const largest = storedLocalities
    .toSorted(
      (first, second) => (homeCounts.get(second.name) ?? 0) - (homeCounts.get(first.name) ?? 0)
    )
    .slice(0, MAX_RANKED_COUNT);
  const matches = selectOutermost(listSearchableLocalities(largest)).map((locality) => ({
    locality,
    cost: 0,
  }));
  return rankMatches(matches, storedLocalities, homeCounts);
}

async function listMatchingLocalities(
  db: Queryable,
  cityId: string,
  storedLocalities: Locality[],
  allMatches: LocalityMatch[]
): Promise<LocalitySuggestion[]> {
  const matches = allMatches
    .toSorted((first, second) => first.cost - second.cost)
    .slice(0, MAX_RANKED_COUNT);
  const names = new Set(
    matches.flatMap(({ locality }) => listNamesWithin(locality, storedLocalities))
  );
  const homeCounts = await countListingsByLocality(db, { cityId, storedLocalities: [...names] });
  return rankMatches(matches, storedLocalities, homeCounts);
}

/** Reads `text` as filters, and suggests localities for its last free phrase. */
export async function getSearchSuggestions(
  { db, clock }: ServiceContext,
  { cityId, text }: SuggestionQuery
): Promise<SearchSuggestions> {
  const city = await findCity(db, cityId);
  if (!city) throw new NotFoundError('city');

  const storedLocalities = await listCityLocalities(db, cityId);
  const candidates = listSearchableLocalities(storedLocalities);
  const { filters, freePhrases } = parseTypedSearch(text, {
    localities: candidates,
    cityNames: [city.name, ...city.formerNames],
    today: toBusinessDate(clock.now()),
  });

  const phrase = freePhrases.at(-1);
  const localities =
    phrase === undefined
      ? await listPopularLocalities(db, cityId, storedLocalities)
      : await listMatchingLocalities(
          db,
          cityId,
          storedLocalities,
          suggestLocalities(phrase, candidates)
        );
  return { filters, localities };
}
