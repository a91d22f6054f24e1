import {SectionList} from 'react-native';
import ThreadRow from '../components/chat/ThreadRow';
import {contentStyles} from '../components/common/contentStyles';
import SectionTitle from '../components/common/SectionTitle';
import StateMessage from '../components/common/StateMessage';
import TextButton from '../components/common/TextButton';
import ScreenFrame from '../components/frame/ScreenFrame';
import {getThreadKey, groupThreads} from '../domain/chatThreads';
import {useServices} from '../hooks/useServices';
import {openTab} from '../navigation/openTab';
import {Route} from '../navigation/routes';
import {useChatStore} from '../stores/chatStore';

const ChatListScreen = ({navigation}) => {
  const {chat} = useServices();
  const threadsByKey = useChatStore(state => state.threadsByKey);
  const queuedMessages = useChatStore(state => state.queuedMessages);
  const isLoaded = useChatStore(state => state.isListLoaded);
  const hasLoadFailed = useChatStore(state => state.hasListLoadFailed);
  const {channelThreads, directThreads} = groupThreads(
    threadsByKey,
    queuedMessages,
  );
  const sections = [
    {key: 'channel', title: 'Channels', data: channelThreads},
    {key: 'direct', title: 'One to one', data: directThreads},
  ].filter(section => section.data.length > 0);

  const openPresence = () => openTab(navigation, Route.PRESENCE);

  const openThread = ({threadKind, threadId, name}) =>
    navigation.navigate(Route.CHAT_THREAD, {threadKind, threadId, name});

  const renderStatus = () => {
    if (!isLoaded) {
      return hasLoadFailed ? (
        <StateMessage
          icon="cloud-off-outline"
          title="Chats could not be loaded"
          actionLabel="Try again"
          onAction={chat.syncThreads}
        />
      ) : (
        <StateMessage
          isLoading
          title="Waiting for the server"
          detail="Your chats appear as soon as you are connected."
        />
      );
    }
    return sections.length === 0 ? (
      <StateMessage
        icon="message-text-outline"
        title="No messages"
        detail="Each channel on your panel has a chat. You can also write to anyone directly."
        actionLabel="Message someone"
        onAction={openPresence}
      />
    ) : (
      <TextButton label="Message someone" onPress={openPresence} />
    );
  };

  return (
    <ScreenFrame title="Chat">
      {sections.length === 0 ? (
        renderStatus()
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={getThreadKey}
          renderItem={({item}) => (
            <ThreadRow thread={item} onPress={() => openThread(item)} />
          )}
          renderSectionHeader={({section}) => (
            <SectionTitle title={section.title} />
          )}
          ListFooterComponent={renderStatus()}
          initialNumToRender={16}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={contentStyles.column}
        />
      )}
    </ScreenFrame>
  );
};

export default ChatListScreen;
