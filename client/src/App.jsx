import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import NoticeHost from './components/frame/NoticeHost';
import {ServicesContext} from './hooks/useServices';
import RootNavigator from './navigation/RootNavigator';
import {createServices} from './services/createServices';

/** `platform` holds one adapter per device concern; see `createNativePlatform`. */
const App = ({platform}) => {
  const [services] = useState(() => createServices(platform));

  useEffect(() => {
    services.session.restoreSession();
    return services.session.close;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <RootNavigator />
          <NoticeHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
