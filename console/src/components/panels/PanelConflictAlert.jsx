import {Text} from '@mantine/core';
import {describePanelChanges} from '../../domain/panelChanges';
import WarningAlert from '../common/WarningAlert';

const PanelConflictAlert = ({base, savedPanel}) => (
  <WarningAlert title="Someone else changed this panel">
    <Text size="sm" lineClamp={3}>
      They {describePanelChanges(base, savedPanel)}.
    </Text>
    Keep both to apply your changes on top of theirs, then check and save.
  </WarningAlert>
);

export default PanelConflictAlert;
