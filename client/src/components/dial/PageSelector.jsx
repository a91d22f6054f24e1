import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {usePanelStore} from '../../stores/panelStore';
import {sizes, spacing} from '../../theme';
import PageButton from './PageButton';

const BUTTON_WIDTH = 60;
const BUTTON_GAP = spacing.sm;

/**
 * The dial's page buttons, in one scrolling row or, when `isWrapped`, in several. The row keeps
 * its height with a single page, so that an added key does not move the dial.
 */
const PageSelector = ({pages, pageIndex, isWrapped, onSelect}) => {
  const scrollViewRef = useRef(null);
  const isRevealingKey = usePanelStore(state => state.focusedKeyId !== null);

  useEffect(() => {
    if (isRevealingKey && !isWrapped) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, pageIndex - 1) * (BUTTON_WIDTH + BUTTON_GAP),
      });
    }
  }, [isRevealingKey, isWrapped, pageIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={!isWrapped}
      showsHorizontalScrollIndicator={false}
      style={isWrapped ? styles.wrapped : styles.row}
      contentContainerStyle={[
        styles.buttons,
        isWrapped && styles.wrappedButtons,
      ]}>
      {pages.length > 1 &&
        pages.map((keys, index) => (
          <PageButton
            key={index}
            keys={keys}
            firstKeyNumber={index * pages[0].length + 1}
            isSelected={index === pageIndex}
            style={styles.button}
            onPress={() => onSelect(index)}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {flexGrow: 0, height: sizes.touchTarget},
  wrapped: {flex: 1},
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: BUTTON_GAP,
  },
  wrappedButtons: {flexWrap: 'wrap', alignContent: 'center'},
  button: {width: BUTTON_WIDTH},
});

export default PageSelector;
