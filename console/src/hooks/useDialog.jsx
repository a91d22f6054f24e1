import {useCallback, useState} from 'react';

/**
 * Returns `[element, openDialog]`. `openDialog(Component, props)` renders the component as
 * `element`, with an `onClose` prop, so that a dialog outlives the table row that opened it.
 */
export const useDialog = () => {
  const [dialog, setDialog] = useState(null);
  const openDialog = useCallback(
    (Component, props) => setDialog({Component, props}),
    [],
  );
  const element = dialog && (
    <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />
  );
  return [element, openDialog];
};
