import {useSessionStore} from '../../stores/sessionStore';
import WarningAlert from '../common/WarningAlert';

/** Warns if a change that ends the sessions of `user` would end this one. */
const OwnAccountWarning = ({user}) => {
  const isOwnAccount = useSessionStore(
    state => state.session?.user.id === user.id,
  );
  return (
    isOwnAccount && (
      <WarningAlert>
        This is your own account. You will be signed out.
      </WarningAlert>
    )
  );
};

export default OwnAccountWarning;
