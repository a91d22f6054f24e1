import {formatNames} from '../../domain/text';
import {useTargetNames} from '../../hooks/useTargetNames';

const TalkTargets = ({presence}) => {
  const nameById = useTargetNames();
  return formatNames(
    [...presence.talkingChannelIds, ...presence.talkingUserIds].flatMap(
      targetId => nameById.get(targetId) ?? [],
    ),
  );
};

export default TalkTargets;
