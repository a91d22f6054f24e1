import {diffPanels} from './panelDraft';
import {formatNames} from './text';

const describeKeys = (verb, keys) =>
  keys.length > 0 && `${verb} ${formatNames(keys.map(key => key.label))}`;

/** Returns a phrase such as "added PROD; reordered the keys". */
export const describePanelChanges = (base, edited) => {
  const diff = diffPanels(base, edited);
  return [
    describeKeys('added', diff.addedKeys),
    describeKeys('changed', diff.changedKeys),
    describeKeys('removed', diff.removedKeys),
    diff.isReordered && 'reordered the keys',
    diff.isLayoutChanged && 'changed the initial layout',
  ]
    .filter(Boolean)
    .join('; ');
};
