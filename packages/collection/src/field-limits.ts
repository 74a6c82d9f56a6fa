export const NAME_MAX_LENGTH = 80;
export const SHORT_TEXT_MAX_LENGTH = 200;
export const ENTRY_NOTES_MAX_LENGTH = 5000;
export const TASTING_TEXT_MAX_LENGTH = 1000;
export const MAX_RATING = 100;
export const FULL_FILL_LEVEL = 100;
