// sessionStorage survives a reload, which simulates an app restart, and is separate for each tab.
export const createKeyValueStorage = prefix => ({
  getItem: async key => sessionStorage.getItem(`${prefix}/${key}`),
  setItem: async (key, value) =>
    sessionStorage.setItem(`${prefix}/${key}`, value),
  removeItem: async key => sessionStorage.removeItem(`${prefix}/${key}`),
});

export const createSecureStorage = prefix => {
  const storage = createKeyValueStorage(prefix);
  return {
    loadSession: async () => JSON.parse(await storage.getItem('session')),
    saveSession: session => storage.setItem('session', JSON.stringify(session)),
    clearSession: () => storage.removeItem('session'),
  };
};
