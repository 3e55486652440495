export const MAX_COLLECTION_SIZE = 100;
