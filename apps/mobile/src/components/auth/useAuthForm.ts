import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { type DefaultValues, type Path, useForm } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import type { AuthErrorKey } from './authSchemas';

type FieldError = { name: string; key: AuthErrorKey };

const fieldErrorsByCode: Partial<Record<ApiErrorCode, FieldError>> = {
  email_taken: { name: 'email', key: 'emailTaken' },
  invalid_credentials: { name: 'password', key: 'credentialsInvalid' },
  invalid_reset_code: { name: 'code', key: 'codeRefused' },
};

function getFieldError(error: unknown): FieldError | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return (
    fieldErrorsByCode[error.code] ??
    (error.fields.includes('email') ? { name: 'email', key: 'emailInvalid' } : undefined)
  );
}

/** A validated form that shows a refusal beside its field, and keeps any other failure in `requestError`. */
export function useAuthForm<Values extends Record<string, string>>(
  schema: GenericSchema<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendRequest: (values: Values) => Promise<void>,
) {
  const form = useForm<Values, unknown, Values>({ resolver: valibotResolver(schema), defaultValues });
  const [requestError, setRequestError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  const validateAndSend = form.handleSubmit(async (values) => {
    setRequestError(null);
    try {
      await sendRequest(values);
    } catch (error) {
      const fieldError = getFieldError(error);
      if (fieldError) form.setError(fieldError.name as Path<Values>, { message: fieldError.key });
      else setRequestError(error);
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void validateAndSend();
  }

  return { form, isSubmitting, requestError, submitForm };
}
