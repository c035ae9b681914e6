import { asFieldProblem } from '@tidecall/core/errors';
import { MINUTE_MS } from '@tidecall/core/time';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/api-error';

/** Words for a failed call and for a field's problem code. Neither has any when nothing is wrong. */
export function useErrorWords() {
  const { t } = useTranslation();
  return {
    forError(error: unknown) {
      if (!error) return undefined;
      if (!(error instanceof ApiError)) return t('errors.unknown');
      if (error.code === 'wrong_credentials') return t('credentials.wrong');
      const minutes = Math.ceil(error.retryAfterMs / MINUTE_MS);
      if (error.code === 'rate_limited' && minutes > 0)
        return t(`credentials.wait.${minutes === 1 ? 'one' : 'many'}`, { number: minutes });
      return t(`errors.${error.code}`);
    },
    forProblem: (code: string | undefined) =>
      code === undefined ? undefined : t(`problems.${asFieldProblem(code)}`),
  };
}
