import {
  managedUserSchema,
  userCreateSchema,
  userUpdateSchema,
} from '@cuedial/protocol';
import {idParamsSchema, noContentResponse} from './routeSchemas.js';

const tags = ['Users'];

export async function addUserRoutes(app, {services: {users, live}}) {
  app.get('/users', {
    schema: {
      tags,
      summary: 'List users',
      response: {200: managedUserSchema.array()},
    },
    handler: () => users.listUsers(),
  });

  app.post('/users', {
    schema: {
      tags,
      summary: 'Create a user with an empty panel',
      body: userCreateSchema,
      response: {201: managedUserSchema},
    },
    async handler(request, reply) {
      const user = await users.createUser(request.body);
      return reply.code(201).send(user);
    },
  });

  app.patch('/users/:id', {
    schema: {
      tags,
      summary:
        "Change a user; disabling or a new password ends the user's sessions",
      params: idParamsSchema,
      body: userUpdateSchema,
      response: {200: managedUserSchema},
    },
    handler: request => users.updateUser(request.params.id, request.body),
  });

  app.delete('/users/:id', {
    schema: {
      tags,
      summary: 'Delete a user and remove them from all keys',
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      await users.deleteUser(request.params.id);
      return reply.code(204).send();
    },
  });

  app.post('/users/:id/close-microphone', {
    schema: {
      tags,
      summary: "End all of a user's talk",
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      const user = await users.getUser(request.params.id);
      await live.closeMicrophone(user.id);
      return reply.code(204).send();
    },
  });
}
