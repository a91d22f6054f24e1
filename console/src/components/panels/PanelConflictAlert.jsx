import {Text} from '@mantine/core';
import {diffPanels} from '../../domain/panelDraft';
import {formatNames} from '../../domain/text';
import WarningAlert from '../common/WarningAlert';

const describeKeys = (verb, keys) =>
  keys.length > 0 && `${verb} ${formatNames(keys.map(key => key.label))}`;

const PanelConflictAlert = ({base, savedPanel}) => {
  const diff = diffPanels(base, savedPanel);
  const changes = [
    describeKeys('added', diff.addedKeys),
    describeKeys('changed', diff.changedKeys),
    describeKeys('removed', diff.removedKeys),
    diff.isReordered && 'reordered the keys',
    diff.isLayoutChanged && 'changed the initial layout',
  ].filter(Boolean);

  return (
    <WarningAlert title="Someone else changed this panel">
      <Text size="sm" lineClamp={3}>
        They {changes.join('; ')}.
      </Text>
      Keep both to apply your changes on top of theirs, then check and save.
    </WarningAlert>
  );
};

export default PanelConflictAlert;
