const collator = new Intl.Collator('en', {numeric: true});

/**
 * Returns the form in which names are compared: the same for every letter case and character
 * width. The round trip through upper case equates ß with ss and ı with i; the replacement
 * removes the combining dot that İ leaves behind.
 */
export const foldName = name =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('i\u0307', 'i')
    .normalize('NFKC');

/** Orders names for display, with "Camera 2" before "Camera 10". */
export const compareNames = collator.compare;
