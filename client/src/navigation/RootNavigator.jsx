import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {StatusBar, StyleSheet, View} from 'react-native';
import StateMessage from '../components/common/StateMessage';
import {useServices} from '../hooks/useServices';
import ChatListScreen from '../screens/ChatListScreen';
import ChatThreadScreen from '../screens/ChatThreadScreen';
import PanelScreen from '../screens/PanelScreen';
import PresenceScreen from '../screens/PresenceScreen';
import ServerSetupScreen from '../screens/ServerSetupScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import {useSessionStore} from '../stores/sessionStore';
import {colors} from '../theme';
import {Route} from './routes';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'none',
  cardStyle: {flex: 1},
};

const RootNavigator = () => {
  const {talk} = useServices();
  const isRestored = useSessionStore(state => state.isRestored);
  const isSignedIn = useSessionStore(state => state.user !== null);
  const needsServer = useSessionStore(
    state => state.serverProfile === null || state.isChangingServer,
  );

  const signedInScreens = (
    <>
      <Stack.Screen name={Route.PANEL} component={PanelScreen} />
      <Stack.Screen name={Route.CHAT_LIST} component={ChatListScreen} />
      <Stack.Screen
        name={Route.CHAT_THREAD}
        component={ChatThreadScreen}
        options={{animation: 'default'}}
      />
      <Stack.Screen name={Route.PRESENCE} component={PresenceScreen} />
      <Stack.Screen name={Route.SETTINGS} component={SettingsScreen} />
    </>
  );
  const signedOutScreen = needsServer ? (
    <Stack.Screen name={Route.SERVER_SETUP} component={ServerSetupScreen} />
  ) : (
    <Stack.Screen name={Route.SIGN_IN} component={SignInScreen} />
  );

  return (
    <View style={styles.root}>
      <StatusBar barStyle="light-content" />
      {isRestored ? (
        // Navigation does not cancel a gesture in progress, so holds are released explicitly.
        <NavigationContainer
          theme={NAVIGATION_THEME}
          documentTitle={{enabled: false}}
          onStateChange={() => talk.releaseHolds()}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {isSignedIn ? signedInScreens : signedOutScreen}
          </Stack.Navigator>
        </NavigationContainer>
      ) : (
        <StateMessage isLoading title="Starting Cuedial" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});

export default RootNavigator;
