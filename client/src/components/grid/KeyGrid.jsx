import {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useKeyDisplay} from '../../hooks/useKeyDisplay';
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
  const scrollOffsetRef = useRef(0);
  const [size, handleLayout] = useViewSize();
  const [viewportSize, handleViewportLayout] = useViewSize();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((size?.width ?? 0) / cell.minWidth),
  );

  const getCellTop = useCallback(
    keyIndex => Math.floor(keyIndex / columnCount) * cell.height,
    [cell, columnCount],
  );

  useKeyDisplay(keyId => {
    const keyIndex = keys.findIndex(key => key.id === keyId);
    const top = getCellTop(keyIndex) - scrollOffsetRef.current;
    return top >= 0 && top + cell.height / 2 <= viewportSize?.height;
  });

  const revealKey = useCallback(
    keyIndex =>
      scrollViewRef.current.scrollTo({
        y: getCellTop(keyIndex),
        animated: false,
      }),
    [getCellTop],
  );
  useKeyReveal(size ? keys : [], revealKey);

  const isScrollSettled = useCallback(
    () => performance.now() - scrolledAtMsRef.current > SCROLL_SETTLE_MS,
    [],
  );

  const handleScroll = ({nativeEvent}) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    scrolledAtMsRef.current = performance.now();
    const {holds} = useTalkStore.getState();
    keys
      .filter(key => holds[key.id])
      .forEach(key => talk.cancelControl(key.id));
  };

  return (
    <ScrollView
      ref={scrollViewRef}

      alwaysBounceVertical={false}
      indicatorStyle="white"
      scrollEventThrottle={16}
      style={styles.scrollView}
      onLayout={handleViewportLayout}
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
