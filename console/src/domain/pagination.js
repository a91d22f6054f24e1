/** Returns the last page, counted from 1, if the list has become too short for `pageNumber`. */
export const clampPageNumber = (pageNumber, pageSize, totalCount) =>
  Math.max(1, Math.min(pageNumber, Math.ceil(totalCount / pageSize)));
