import {useCallback, useState} from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has been laid out. */
export const useViewSize = () => {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    // A screen that is hidden below another one can report a width of 0.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }, []);
  return [size, handleLayout];
};
