import {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useKeyReveal} from '../../hooks/useKeyReveal';
import {useServices} from '../../hooks/useServices';
import {useViewSize} from '../../hooks/useViewSize';
import {useTalkStore} from '../../stores/talkStore';
import {spacing} from '../../theme';
import KeyTile from './KeyTile';

const MIN_COLUMN_COUNT = 2;
const PHONE_CELL = {minWidth: 172, height: 180};
const TABLET_CELL = {minWidth: 208, height: 200};
/** A touch this soon after a scroll event is meant to stop the scrolling, not to talk. */
const SCROLL_SETTLE_MS = 100;

/** Every tile stays mounted: a virtualized list would unmount a held key. */
const KeyGrid = ({panel, keys}) => {
  const {talk} = useServices();
  const cell = useFormFactor().isTablet ? TABLET_CELL : PHONE_CELL;
  const scrollViewRef = useRef(null);
  const scrolledAtMsRef = useRef(-Infinity);
  const [size, handleLayout] = useViewSize();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((size?.width ?? 0) / cell.minWidth),
  );

  const revealKey = useCallback(
    keyIndex =>
      scrollViewRef.current.scrollTo({
        y: Math.floor(keyIndex / columnCount) * cell.height,
        animated: false,
      }),
    [cell, columnCount],
  );
  useKeyReveal(size ? keys : [], revealKey);

  const isScrollSettled = useCallback(
    () => performance.now() - scrolledAtMsRef.current > SCROLL_SETTLE_MS,
    [],
  );

  const handleScroll = () => {
    scrolledAtMsRef.current = performance.now();
    const {holds} = useTalkStore.getState();
    keys
      .filter(key => holds[key.id])
      .forEach(key => talk.cancelControl(key.id));
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="key-grid"
      alwaysBounceVertical={false}
      indicatorStyle="white"
      scrollEventThrottle={16}
      style={styles.scrollView}
      onScroll={handleScroll}>
      <View style={styles.cells} onLayout={handleLayout}>
        {size &&
          keys.map(key => (
            <View
              key={key.id}
              style={[
                styles.cell,
                {
                  width: Math.floor(size.width / columnCount),
                  height: cell.height,
                },
              ]}>
              <KeyTile
                panelKey={key}
                panel={panel}
                shouldAcceptTouch={isScrollSettled}
              />
            </View>
          ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flex: 1, margin: -spacing.xs},
  cells: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {padding: spacing.xs},
});

export default KeyGrid;
