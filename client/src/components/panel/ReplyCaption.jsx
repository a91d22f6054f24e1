import {useReplyStatus} from '../../hooks/useReplyStatus';
import {colors} from '../../theme';
import ControlLabel from '../common/ControlLabel';

const ReplyCaption = () => {
  const {targetName, talkerNames} = useReplyStatus();
  const idleText = targetName ? 'Last direct call' : 'No direct calls yet';
  return (
    <ControlLabel
      variant="detail"
      numberOfLines={2}
      color={talkerNames ? colors.greenText : colors.secondaryText}>
      {talkerNames ? `Talking to you: ${talkerNames}` : idleText}
    </ControlLabel>
  );
};

export default ReplyCaption;
