import { profileChangeSchema, pushDeviceSchema } from '@tidecall/core/accounts/schemas';
import { Router } from 'express';
import { deleteAccount } from '../accounts/delete-account';
import { registerDevice } from '../accounts/devices';
import { changeProfile, readProfile } from '../accounts/profile';
import type { ServerContext } from '../context';
import { parse } from '../http/api-error';
import { authenticate } from '../middleware/authenticate';

export function meRouter(context: ServerContext): Router {
  const { db } = context;
  return Router()
    .get('/me', async (request, response) => {
      const { userId } = await authenticate(context, request);
      response.json(await readProfile(db, userId));
    })
    .put('/me', async (request, response) => {
      const { userId } = await authenticate(context, request);
      response.json(await changeProfile(db, userId, parse(profileChangeSchema, request.body)));
    })
    .delete('/me', async (request, response) => {
      const { userId } = await authenticate(context, request);
      await deleteAccount(context, userId);
      response.status(204).end();
    })
    .put('/me/device', async (request, response) => {
      const caller = await authenticate(context, request);
      await registerDevice(db, caller, parse(pushDeviceSchema, request.body));
      response.status(204).end();
    });
}
