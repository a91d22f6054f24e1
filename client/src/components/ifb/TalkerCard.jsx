import {StyleSheet, View} from 'react-native';
import {useReplyStatus} from '../../hooks/useReplyStatus';
import {colors, radii} from '../../theme';
import CardMessage from './CardMessage';

const IDLE_MESSAGE = {
  icon: 'ear-hearing',
  title: 'Standing by',
  detail: 'No one is on your IFB',
  titleColor: colors.secondaryText,
  detailColor: colors.secondaryText,
};

const TalkerCard = () => {
  const {talkerNames, talkerCount} = useReplyStatus();
  const isActive = talkerCount > 0;
  const activeMessage = {
    icon: 'account-voice',
    title: talkerNames,
    detail: `${talkerCount > 1 ? 'are' : 'is'} talking to you`,
    detailColor: colors.greenText,
  };
  return (
    <View
      accessible
      testID="ifb-talker"
      style={[styles.card, isActive && styles.active]}>
      <CardMessage {...(isActive ? activeMessage : IDLE_MESSAGE)} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.button,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  active: {borderColor: colors.green, backgroundColor: colors.greenSurface},
});

export default TalkerCard;
