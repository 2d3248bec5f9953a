import type { ApiError } from '../errors/apiError';
import { createFieldError } from '../errors/fieldErrors';

export function createPayrollConflict(field: string, reason: string): ApiError {
  return createFieldError([{ field, reason }], 'PAYROLL_CONFLICT');
}
