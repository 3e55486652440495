export const MAX_SAVED_HOME_COUNT = 200;
export const MAX_COMPARED_HOME_COUNT = 3;
