import { asFieldProblem } from '@tidecall/core/errors';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/api-error';

/** Words for a failed call and for a field's problem code. Neither has any when nothing is wrong. */
export function useErrorWords() {
  const { t } = useTranslation();
  return {
    forError(error: unknown) {
      if (!error) return undefined;
      return error instanceof ApiError ? t(`errors.${error.code}`) : t('errors.unknown');
    },
    forProblem: (code: string | undefined) =>
      code === undefined ? undefined : t(`problems.${asFieldProblem(code)}`),
  };
}
