import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {usePanelStore} from '../../stores/panelStore';
import {sizes, spacing} from '../../theme';
import PageButton from './PageButton';

const BUTTON_WIDTH = 60;
const BUTTON_GAP = spacing.sm;

/**
 * The dial's page buttons, as a scrolling row or, when `isVertical`, a list with the key labels.
 * The row keeps its height with a single page, so that an added key does not move the dial.
 */
const PageSelector = ({pages, pageIndex, isVertical, onSelect}) => {
  const scrollViewRef = useRef(null);
  const isRevealingKey = usePanelStore(state => state.focusedKeyId !== null);

  useEffect(() => {
    if (isRevealingKey) {
      const firstIndex = Math.max(0, pageIndex - 1);
      scrollViewRef.current.scrollTo(
        isVertical
          ? {y: firstIndex * (sizes.touchTarget + BUTTON_GAP)}
          : {x: firstIndex * (BUTTON_WIDTH + BUTTON_GAP)},
      );
    }
  }, [isRevealingKey, isVertical, pageIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      style={isVertical ? styles.list : styles.row}
      contentContainerStyle={[styles.buttons, !isVertical && styles.centred]}>
      {pages.length > 1 &&
        pages.map((keys, index) => (
          <PageButton
            key={index}
            keys={keys}
            firstKeyNumber={index * pages[0].length + 1}
            isSelected={index === pageIndex}
            hasKeyLabels={isVertical}
            style={!isVertical && styles.rowButton}
            onPress={() => onSelect(index)}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {flexGrow: 0, height: sizes.touchTarget},
  list: {flex: 1},
  buttons: {gap: BUTTON_GAP},
  centred: {flexGrow: 1, justifyContent: 'center'},
  rowButton: {width: BUTTON_WIDTH},
});

export default PageSelector;
