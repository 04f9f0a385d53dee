import * as z from 'zod/mini';

import { ExportError, type Failure } from '../jobs/failures';

const errorBodySchema = z.object({
  message: z.union([z.string(), z.array(z.string())]),
});

export const responseSchemas = {
  ping: z.object({ res: z.literal('pong') }),
  version: z.object({ major: z.int(), minor: z.int(), patch: z.int() }),
  apiKey: z.object({ permissions: z.array(z.string()) }),
  record: z.object({ id: z.string() }),
  albums: z.array(z.object({ id: z.string(), albumName: z.string() })),
  albumAdditions: z.array(
    z.object({
      id: z.string(),
      success: z.boolean(),
      error: z.nullish(z.string()),
    }),
  ),
  uploadCheck: z.object({
    results: z.array(
      z.object({
        assetId: z.nullish(z.string()),
        isTrashed: z.nullish(z.boolean()),
      }),
    ),
  }),
  upload: z.object({ id: z.string(), status: z.string() }),
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function classifyErrorResponse(status: number, body: unknown): Failure {
  if (status === 413) {
    return { code: 'tooLarge' };
  }
  if (status >= 500 || status === 408 || status === 429) {
    return { code: 'photoServerError' };
  }
  if (status >= 300 && status < 400) {
    return { code: 'redirected' };
  }
  const errorBody = errorBodySchema.safeParse(body);
  if (!errorBody.success) {
    return { code: 'notPhotoServer' };
  }
  const message = String(errorBody.data.message);
  const permission = /permission: ([\w.]+)/.exec(message)?.[1];
  if (status === 401) {
    return { code: 'wrongKey' };
  }
  if (status === 403 && permission) {
    return { code: 'missingPermission', permissions: [permission] };
  }
  if (message.startsWith('Quota')) {
    return { code: 'quotaExceeded' };
  }
  return {
    code: message.startsWith('Unsupported file type')
      ? 'unsupportedType'
      : 'rejected',
  };
}

/** Throws unless the body fits `schema`: Immich's web app answers any GET with 200. */
export function parseResponse<Body>(
  schema: z.ZodMiniType<Body>,
  status: number,
  bodyText: string,
): Body {
  const body = parseJson(bodyText);
  if (status >= 300) {
    throw new ExportError(classifyErrorResponse(status, body));
  }
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ExportError({ code: 'notPhotoServer' });
  }
  return result.data;
}
