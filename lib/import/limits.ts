export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
/** The header is searched for in this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 50;
