import {fileURLToPath} from 'node:url';
import OpenApiValidator from 'express-openapi-validator';
import {BUSINESS_RULES} from '../businessRules.js';
import {createSecurityHandlers} from './authentication.js';

const API_SPEC_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

/** Enforces `openapi.yaml`: known paths only, then security, parameters and body. */
export function createOpenApiValidator(context, {validateResponses}) {
  return OpenApiValidator.middleware({
    apiSpec: API_SPEC_PATH,
    // The default mode accepts 2027-02-31.
    ajvFormats: {mode: 'full'},
    validateResponses,
    validateSecurity: {handlers: createSecurityHandlers(context)},
    fileUploader: {
      limits: {fileSize: BUSINESS_RULES.maxImageBytes, files: 1, fields: 5},
    },
  });
}
