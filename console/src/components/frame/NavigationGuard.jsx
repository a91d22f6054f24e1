import {useWindowEvent} from '@mantine/hooks';
import {useBlocker} from 'react-router';
import {
  selectIsPublishing,
  usePublicationStore,
} from '../../stores/publicationStore';
import {
  selectHasUnsavedChanges,
  useUnsavedChangesStore,
} from '../../stores/unsavedChangesStore';
import DiscardChangesDialog from '../common/DiscardChangesDialog';

/** Asks before a navigation discards input, and before closing the tab does or ends a feed. */
const NavigationGuard = () => {
  const hasUnsavedChanges = useUnsavedChangesStore(selectHasUnsavedChanges);
  const isPublishing = usePublicationStore(selectIsPublishing);
  const blocker = useBlocker(
    ({currentLocation, nextLocation}) =>
      hasUnsavedChanges && currentLocation.pathname !== nextLocation.pathname,
  );

  useWindowEvent('beforeunload', event => {
    if (hasUnsavedChanges || isPublishing) {
      event.preventDefault();
    }
  });

  return (
    blocker.state === 'blocked' && (
      <DiscardChangesDialog
        onDiscard={blocker.proceed}
        onClose={blocker.reset}
      />
    )
  );
};

export default NavigationGuard;
