export const MAX_SAVED_HOME_COUNT = 200;
export const MAX_COMPARED_HOME_COUNT = 3;

/** `unlisted` covers every status in which the public cannot open the listing. */
export const SAVED_HOME_AVAILABILITIES = ['available', 'rented', 'unlisted'] as const;
export type SavedHomeAvailability = (typeof SAVED_HOME_AVAILABILITIES)[number];
