export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
/** The header is searched for in this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 50;
