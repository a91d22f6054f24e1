const collator = new Intl.Collator(undefined, {numeric: true});
const graphemeSegmenter = new Intl.Segmenter();

/** Sorts in natural order: "Camera 2" precedes "Camera 10". */
export const sortByText = (records, field) =>
  records.toSorted((left, right) =>
    collator.compare(left[field], right[field]),
  );

const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase();

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
const matchesSearch = (text, searchText) => {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};

export const filterUsers = (users, searchText) =>
  users.filter(user =>
    matchesSearch(`${user.displayName} ${user.username}`, searchText),
  );

/** Returns the first grapheme of up to two words, so that emoji and accents stay whole. */
export const getInitials = name =>
  name
    .split(/\s+/, 2)
    .map(word => graphemeSegmenter.segment(word).containing(0).segment)
    .join('')
    .toUpperCase();

/** Keeps a right-to-left name from reordering the sentence that contains it. */
export const isolateName = name => `\u2068${name}\u2069`;

export const formatNames = names => names.map(isolateName).join(', ');

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
