import {isTalent} from './keyStatus';
import {isProgramKey} from './panelRules';

/** Returns the layouts on offer. The IFB view alone suffices for a talent with one program key. */
export const getAvailableLayouts = panel => {
  if (!isTalent(panel, panel.userId)) {
    return ['dial', 'grid'];
  }
  return panel.keys.length <= 1 && panel.keys.every(isProgramKey)
    ? ['ifb']
    : ['ifb', 'dial', 'grid'];
};

export const resolveLayout = (panel, savedLayout) => {
  const layouts = getAvailableLayouts(panel);
  return [savedLayout, 'ifb', panel.layout].find(layout =>
    layouts.includes(layout),
  );
};

/** Sorts `keys` into the order of `keyIds`, followed by the keys that `keyIds` does not list. */
export const sortKeysByIds = (keys, keyIds) => [
  ...keyIds.flatMap(id => keys.filter(key => key.id === id)),
  ...keys.filter(key => !keyIds.includes(key.id)),
];

export const splitIntoPages = (keys, pageSize) =>
  Array.from({length: Math.ceil(keys.length / pageSize)}, (_, pageIndex) =>
    keys.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
