import {useEffect, useMemo, useState} from 'react';
import {sortKeysByIds} from '../domain/panelLayout';
import {useTalkStore} from '../stores/talkStore';

/**
 * Returns `keys`, but defers a new order until no control is held. Moving a view cancels its
 * gesture, and would put another key under the finger. Added keys appear at once, at the end.
 */
export const useStableKeyOrder = keys => {
  const [appliedKeys, setAppliedKeys] = useState(keys);
  // False while the keys are unchanged, so that an ordinary press does not render the whole panel.
  const isDeferred = useTalkStore(
    ({holds}) => keys !== appliedKeys && Object.keys(holds).length > 0,
  );

  useEffect(() => {
    if (!isDeferred) {
      setAppliedKeys(keys);
    }
  }, [isDeferred, keys]);

  return useMemo(
    () =>
      isDeferred
        ? sortKeysByIds(
            keys,
            appliedKeys.map(key => key.id),
          )
        : keys,
    [appliedKeys, isDeferred, keys],
  );
};
