import {idSchema} from '@cuedial/protocol';
import {z} from 'zod';

export const idParamsSchema = z.object({id: idSchema});

export const noContentResponse = {204: z.undefined().describe('No content')};
