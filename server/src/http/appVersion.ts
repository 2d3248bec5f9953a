import { APP_VERSION_HEADER } from '@folego/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { ApiError } from '../errors/apiError';
import { parseRequestPart } from './validation';

export const appVersionSchema = z
  .string()
  .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.1.0');

/** Compares digit runs as numbers, so 1.10.0 follows 1.9.0. */
const versionCollator = new Intl.Collator('en', { numeric: true });

/** Refuses an employee request from an app older than `minVersion`. One without the header passes. */
export function createAppVersionCheck(minVersion: string): RequestHandler {
  return (request, _response, next) => {
    const header = request.get(APP_VERSION_HEADER);
    if (!header || request.path.startsWith('/provider/')) return next();

    const version = parseRequestPart(
      appVersionSchema,
      header,
      APP_VERSION_HEADER
    );
    if (versionCollator.compare(version, minVersion) < 0) {
      throw new ApiError(
        'APP_UPDATE_REQUIRED',
        `${APP_VERSION_HEADER} ${version} is below the minimum, ${minVersion}`
      );
    }
    next();
  };
}
