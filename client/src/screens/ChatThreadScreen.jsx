import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import MessageComposer from '../components/chat/MessageComposer';
import MessageList from '../components/chat/MessageList';
import Label from '../components/common/Label';
import ScreenFrame from '../components/frame/ScreenFrame';
import {getThreadKey, isAccessError} from '../domain/chatThreads';
import {useServices} from '../hooks/useServices';
import {useThreadName} from '../hooks/useThreadName';
import {selectHistory, useChatStore} from '../stores/chatStore';
import {colors, spacing} from '../theme';

const TEXTS_BY_KIND = {
  channel: {
    subtitle: 'Channel chat',
    accessLost: 'You no longer have a key for this channel.',
  },
  direct: {
    subtitle: 'One-to-one chat',
    accessLost: 'This account was removed.',
  },
};

/** The route's parameters are `{threadKind, threadId, name}`. */
const ChatThreadScreen = ({navigation, route: {params: thread}}) => {
  const {chat} = useServices();
  const name = useThreadName(thread);
  const threadKey = getThreadKey(thread);
  const loadError = useChatStore(
    state => selectHistory(state, threadKey).loadError,
  );
  const {subtitle, accessLost} = TEXTS_BY_KIND[thread.threadKind];

  useFocusEffect(useCallback(() => chat.openThread(thread), [chat, thread]));

  return (
    <ScreenFrame
      key={threadKey}
      title={name}
      subtitle={subtitle}
      onBack={() => navigation.goBack()}>
      <MessageList thread={thread} />
      {loadError && isAccessError(loadError) ? (
        <Label
          variant="detail"
          color={colors.secondaryText}
          style={styles.accessLost}>
          {accessLost}
        </Label>
      ) : (
        <MessageComposer thread={thread} />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  accessLost: {padding: spacing.xl, textAlign: 'center'},
});

export default ChatThreadScreen;
