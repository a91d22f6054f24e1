import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from './useServices';

/** Reports which keys are in view, so that a call on any other key also shows a notice. */
export const useKeyDisplay = isKeyVisible => {
  const {calls} = useServices();
  useFocusEffect(
    useCallback(
      () => calls.registerKeyDisplay(isKeyVisible),
      [calls, isKeyVisible],
    ),
  );
};
