export const FIRST_PAGE_SIZE = 25;
