const getThreadPath = ({threadKind, threadId}) =>
  `/chat/threads/${threadKind}/${threadId}`;

/** Aborting `signal` cancels current and later requests. */
export const createChatRequests = (http, signal) => ({
  fetchThreads: async () => (await http.get('/chat/threads', {signal})).data,

  /** `params` is `{before?, after?, limit?}`. The page is in sequence order. */
  fetchMessages: async (thread, params) =>
    (await http.get(`${getThreadPath(thread)}/messages`, {params, signal}))
      .data,

  saveReadMarker: (thread, sequence) =>
    http.put(`${getThreadPath(thread)}/read-marker`, {sequence}, {signal}),
});
