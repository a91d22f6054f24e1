import {AppState, Platform} from 'react-native';
import {combineSubscriptions} from './subscriptions';

export const appState = {
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', state =>
        listener({isActive: state === 'active'}),
      ),
    ];
    // Android stays 'active' under the notification shade and reports only the lost window focus.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => listener({isActive: false})),
        AppState.addEventListener('focus', () => listener({isActive: true})),
      );
    }
    return combineSubscriptions(subscriptions);
  },
};

export async function waitUntilActive() {
  if (AppState.currentState === 'active') {
    return;
  }
  await new Promise(resolve => {
    const unsubscribe = appState.subscribe(({isActive}) => {
      if (isActive) {
        unsubscribe();
        resolve();
      }
    });
  });
}
