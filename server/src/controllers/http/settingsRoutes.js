import {
  serverSettingsSchema,
  serverSettingsUpdateSchema,
} from '@cuedial/protocol';

const tags = ['Settings'];

export async function addSettingsRoutes(app, {services: {settings}}) {
  app.get('/settings', {
    schema: {
      tags,
      summary: 'Get the server settings',
      response: {200: serverSettingsSchema},
    },
    handler: () => settings.getSettings(),
  });

  app.patch('/settings', {
    schema: {
      tags,
      summary: 'Change the server name or duck depth',
      body: serverSettingsUpdateSchema,
      response: {200: serverSettingsSchema},
    },
    handler: request => settings.updateSettings(request.body),
  });
}
