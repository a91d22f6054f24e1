import SignInPage from '../../pages/SignInPage';
import {useSessionStore} from '../../stores/sessionStore';
import ConsoleFrame from './ConsoleFrame';
import NavigationGuard from './NavigationGuard';

/** Sign-in has no route of its own, so that it leads to the page whose address was opened. */
const SessionGate = () => {
  const user = useSessionStore(state => state.session?.user);
  return (
    <>
      {user ? <ConsoleFrame key={user.id} user={user} /> : <SignInPage />}
      <NavigationGuard />
    </>
  );
};

export default SessionGate;
