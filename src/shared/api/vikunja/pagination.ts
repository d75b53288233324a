export const PAGE_COUNT_HEADER = 'x-pagination-total-pages';

/** The server lowers this to its own limit, which is 50 by default. */
export const REQUESTED_PAGE_SIZE = 250;
