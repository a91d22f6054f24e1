import {jest} from '@jest/globals';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import NoticeHost from '../src/components/frame/NoticeHost';
import {ServicesContext} from '../src/hooks/useServices';
import {Route} from '../src/navigation/routes';
import PanelScreen from '../src/screens/PanelScreen';
import {useAudioStore} from '../src/stores/audioStore';
import {useCallStore} from '../src/stores/callStore';
import {useLevelStore} from '../src/stores/levelStore';
import {usePanelStore} from '../src/stores/panelStore';
import {usePresenceStore} from '../src/stores/presenceStore';
import {resetStore} from '../src/stores/resetStore';
import {SessionState, useSessionStore} from '../src/stores/sessionStore';
import {useSettingsStore} from '../src/stores/settingsStore';
import {useTalkStore} from '../src/stores/talkStore';
import {createPanel} from './panelFixtures';

const Stack = createStackNavigator();

const FRAME = {x: 0, y: 0, width: 390, height: 844};
const INSETS = {top: 0, left: 0, right: 0, bottom: 0};

const OTHER_USERS = [
  {id: 'camera', displayName: 'Camera', role: 'crew'},
  {id: 'producer', displayName: 'Producer', role: 'crew'},
  {id: 'host', displayName: 'Host', role: 'talent'},
];

const createMocks = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

const populateStores = (keys, {layout, role}) => {
  [
    useAudioStore,
    useCallStore,
    useLevelStore,
    usePanelStore,
    useSessionStore,
    useSettingsStore,
    useTalkStore,
  ].forEach(resetStore);
  const user = {id: 'owner', displayName: 'Director', role};
  const channels = keys
    .flatMap(key => key.targetChannelIds)
    .map(id => ({id, name: id.replace('channel-', '')}));
  useSessionStore.setState({
    user,
    state: SessionState.ONLINE,
    isSocketConnected: true,
  });
  usePanelStore.setState({
    panel: createPanel(keys, {layout, channels, users: [user, ...OTHER_USERS]}),
  });
  usePresenceStore.setState({
    usersById: Object.fromEntries(
      OTHER_USERS.map(({id, displayName}) => [id, {displayName, online: true}]),
    ),
  });
};

/**
 * Renders the panel of an online user on a phone, with fake timers, and returns the mock services.
 * The users `camera`, `producer` and `host` (talent) are online.
 */
export const renderPanelScreen = (
  keys,
  {layout = 'grid', role = 'crew'} = {},
) => {
  jest.useFakeTimers();
  Dimensions.set({window: {...FRAME, scale: 1, fontScale: 1}});
  populateStores(keys, {layout, role});
  const services = {
    talk: createMocks('releaseHolds', 'toggleControl', 'resumeVox'),
    panel: createMocks('focusKey', 'setLayout', 'refreshPanel'),
    meters: createMocks('observeLevels'),
    calls: createMocks('registerKeyDisplay', 'sendCall'),
    audioRoute: createMocks('selectRoute'),
  };

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={{frame: FRAME, insets: INSETS}}>
        <ServicesContext value={services}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name={Route.PANEL} component={PanelScreen} />
            </Stack.Navigator>
          </NavigationContainer>
          <NoticeHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  // The test renderer has no layout pass, and the keys render only once their area is measured.
  screen.root
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(node =>
      fireEvent(node, 'layout', {persist() {}, nativeEvent: {layout: FRAME}}),
    );
  return services;
};
