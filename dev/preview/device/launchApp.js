import App from '@cuedial/client/src/App';
import {createCredentialService} from '@cuedial/client/src/services/account/credentialService';
import {createServerProfileService} from '@cuedial/client/src/services/account/serverProfileService';
import {createAccountRequests} from '@cuedial/client/src/services/api/accountRequests';
import {useSessionStore} from '@cuedial/client/src/stores/sessionStore';
import {AppRegistry} from 'react-native';

/** Leaves in the device's storage what a sign-in on the app's screens would. */
const storeAccount = async (platform, {serverUrl, ...credentials}) => {
  const dependencies = {
    platform,
    accountRequests: createAccountRequests(),
    realtime: {subscribe: () => {}},
  };
  const serverProfiles = createServerProfileService(dependencies);
  await serverProfiles.selectServer(serverUrl);
  await createCredentialService(dependencies).createSession(
    await serverProfiles.loadProfile(),
    credentials,
  );
};

export const launchApp = async ({platform, indicators, account}) => {
  useSessionStore.subscribe(({user}) =>
    indicators.setState({username: user?.username ?? null}),
  );
  if (account) {
    await storeAccount(platform, account).catch(error =>
      indicators.setState({signInErrorMessage: error.message}),
    );
  }
  AppRegistry.registerComponent('Cuedial', () => App);
  AppRegistry.runApplication('Cuedial', {
    initialProps: {platform},
    rootTag: document.getElementById('root'),
  });
};
