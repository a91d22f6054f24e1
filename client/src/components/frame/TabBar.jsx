import {useNavigation, useNavigationState} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {openTab} from '../../navigation/openTab';
import {Route} from '../../navigation/routes';
import {selectUnreadCount, useChatStore} from '../../stores/chatStore';
import {colors, spacing} from '../../theme';
import TabButton from './TabButton';

const TABS = [
  {routeName: Route.PANEL, label: 'Panel', icon: 'view-grid'},
  {routeName: Route.CHAT_LIST, label: 'Chat', icon: 'message-text'},
  {routeName: Route.PRESENCE, label: 'Presence', icon: 'account-group'},
  {routeName: Route.SETTINGS, label: 'Settings', icon: 'cog'},
];

const selectActiveTab = ({routes}) => (routes[1] ?? routes[0]).name;

/** The bottom bar, or the side rail when `isRail`. */
const TabBar = ({isRail}) => {
  const navigation = useNavigation();
  const activeTab = useNavigationState(selectActiveTab);
  const unreadCount = useChatStore(selectUnreadCount);
  const insets = useSafeAreaInsets();
  const barInsets = {
    paddingRight: Math.max(spacing.sm, insets.right),
    paddingBottom: Math.max(spacing.sm, insets.bottom),
  };

  return (
    <View role="tablist" style={[styles.bar, !isRail && styles.row, barInsets]}>
      {TABS.map(({routeName, label, icon}) => (
        <TabButton
          key={routeName}
          label={label}
          icon={icon}
          isActive={routeName === activeTab}
          unreadCount={routeName === Route.CHAT_LIST ? unreadCount : 0}
          style={isRail && styles.railButton}
          onPress={() => openTab(navigation, routeName)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row'},
  railButton: {width: 76, maxHeight: 84},
});

export default TabBar;
