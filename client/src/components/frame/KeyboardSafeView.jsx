import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors} from '../../theme';

/** Keeps `children` clear of the keyboard and of the safe-area `edges` (all by default). */
const KeyboardSafeView = ({edges, children}) => (
  // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    <SafeAreaView edges={edges} style={styles.fill}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: colors.background},
});

export default KeyboardSafeView;
