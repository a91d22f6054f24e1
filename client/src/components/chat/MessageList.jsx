import {useEffect, useMemo, useRef} from 'react';
import {
  ActivityIndicator,
  FlatList,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {
  buildMessageRows,
  hasOlderMessages,
  isHistoryLoaded,
} from '../../domain/chatMessages';
import {getThreadKey} from '../../domain/chatThreads';
import {useServices} from '../../hooks/useServices';
import {selectHistory, useChatStore} from '../../stores/chatStore';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, spacing} from '../../theme';
import {contentStyles} from '../common/contentStyles';
import StateMessage from '../common/StateMessage';
import MessageRow from './MessageRow';

// A new message scrolls into view only for a reader who is already near the newest one.
const SCROLL_ANCHOR = {minIndexForVisible: 0, autoscrollToTopThreshold: 80};

const MessageList = ({thread}) => {
  const {chat} = useServices();
  const listRef = useRef(null);
  const threadKey = getThreadKey(thread);
  const ownUserId = useSessionStore(state => state.user?.id);
  const history = useChatStore(state => selectHistory(state, threadKey));
  const {messages, loadError} = history;
  const isLoaded = isHistoryLoaded(history);
  const queuedMessages = useChatStore(
    useShallow(state =>
      state.queuedMessages.filter(
        message => getThreadKey(message) === threadKey,
      ),
    ),
  );
  const rows = useMemo(
    () => buildMessageRows(messages, queuedMessages),
    [messages, queuedMessages],
  );
  const lastQueuedId = queuedMessages.at(-1)?.id;

  useEffect(() => {
    if (lastQueuedId) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [lastQueuedId]);

  const retryLoad = async () => {
    await chat.syncThreads();
    await chat.loadOlderMessages(thread);
  };

  const errorState = loadError && (
    <StateMessage
      icon={rows.length === 0 ? 'cloud-off-outline' : undefined}
      title="Messages could not be loaded"
      detail={loadError.message}
      actionLabel="Try again"
      onAction={retryLoad}
    />
  );

  // The scroll view shrinks for the keyboard, which keeps the composer on screen.
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        {isLoaded ? (
          <StateMessage
            icon="message-text-outline"
            title="No messages"
            detail={loadError ? undefined : 'Write the first one below.'}
          />
        ) : (
          (errorState ?? <StateMessage isLoading title="Loading messages" />)
        )}
      </ScrollView>
    );
  }

  const isComplete = isLoaded && !hasOlderMessages(history);
  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={rows}
      keyExtractor={row => row.message.id}
      renderItem={({item}) => (
        <MessageRow {...item} isOwn={item.message.senderId === ownUserId} />
      )}
      ListFooterComponent={
        isComplete
          ? null
          : (errorState ?? (
              <ActivityIndicator color={colors.blue} style={styles.spinner} />
            ))
      }
      initialNumToRender={20}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}
      onEndReached={() => chat.loadOlderMessages(thread)}
    />
  );
};

const styles = StyleSheet.create({
  state: {flexGrow: 1},
  spinner: {padding: spacing.lg},
});

export default MessageList;
