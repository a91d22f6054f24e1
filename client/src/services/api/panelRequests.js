export const createPanelRequests = http => ({
  getPanel: async () => (await http.get('/panel')).data,
});
