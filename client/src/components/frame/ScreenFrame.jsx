import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useKeyboardVisibility} from '../../hooks/useKeyboardVisibility';
import Header from './Header';
import KeyboardSafeView from './KeyboardSafeView';
import TabBar from './TabBar';

/** The header, navigation, insets and keyboard avoidance around every signed-in screen. */
const ScreenFrame = ({title, subtitle, onBack, children}) => {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const {isLandscape, isTablet} = useFormFactor();
  const hasRail = isLandscape || isTablet;
  const contentInsets = {
    paddingLeft: insets.left,
    paddingBottom: hasRail && !isKeyboardVisible ? insets.bottom : 0,
  };

  return (
    // The header and the tab bar extend under the system bars and apply their own insets.
    <KeyboardSafeView edges={[]}>
      <Header title={title} subtitle={subtitle} onBack={onBack} />
      <View style={[styles.fill, hasRail && styles.row]}>
        <View style={[styles.fill, contentInsets]}>{children}</View>
        {!isKeyboardVisible && <TabBar isRail={hasRail} />}
      </View>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});

export default ScreenFrame;
