import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import StateMessage from '../components/common/StateMessage';
import ScreenFrame from '../components/frame/ScreenFrame';
import UserTile from '../components/presence/UserTile';
import {findDirectKey, sortUsers} from '../domain/presence';
import {useServices} from '../hooks/useServices';
import {openTab} from '../navigation/openTab';
import {Route} from '../navigation/routes';
import {usePanelStore} from '../stores/panelStore';
import {usePresenceStore} from '../stores/presenceStore';
import {useSessionStore} from '../stores/sessionStore';
import {spacing} from '../theme';

const MIN_COLUMN_WIDTH = 360;

const PresenceScreen = ({navigation}) => {
  const {focusKey} = useServices().panel;
  const panel = usePanelStore(state => state.panel);
  const ownUserId = useSessionStore(state => state.user?.id);
  const isConnected = useSessionStore(state => state.isSocketConnected);
  const usersById = usePresenceStore(state => state.usersById);
  const users = useMemo(() => sortUsers(Object.values(usersById)), [usersById]);
  const onlineCount = users.filter(user => user.online).length;
  const {width} = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));

  const openKey = useCallback(
    key => {
      focusKey(key.id);
      openTab(navigation, Route.PANEL);
    },
    [focusKey, navigation],
  );

  const openChat = useCallback(
    user =>
      navigation.navigate(Route.CHAT_THREAD, {
        threadKind: 'direct',
        threadId: user.userId,
        name: user.displayName,
      }),
    [navigation],
  );

  const renderUser = ({item: {userId}}) => (
    <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
      <UserTile
        userId={userId}
        isOwn={userId === ownUserId}
        directKey={findDirectKey(panel, userId)}
        onOpenKey={openKey}
        onOpenChat={openChat}
      />
    </View>
  );

  if (users.length === 0) {
    return (
      <ScreenFrame title="Presence">
        <StateMessage
          isLoading
          title="Waiting for the server"
          detail="The crew list appears as soon as you are connected."
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title="Presence"
      subtitle={
        isConnected ? `${onlineCount} of ${users.length} online` : undefined
      }>
      <FlatList
        key={columnCount}
        data={users}
        numColumns={columnCount}
        keyExtractor={user => user.userId}
        renderItem={renderUser}
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.sm},
  cell: {padding: spacing.xs},
});

export default PresenceScreen;
