import { useTranslation } from 'react-i18next';

export interface TextLimits {
  minLength?: number;
  maxLength: number;
}

export interface IntegerLimits {
  minimum: number;
  maximum: number;
}

/** Each returns a message for the user, or undefined if the value is valid. */
interface Validators {
  validateText: (text: string, limits: TextLimits) => string | undefined;
  validateInteger: (value: number, limits: IntegerLimits) => string | undefined;
}

export function useValidators(): Validators {
  const { t } = useTranslation();
  return {
    validateText: (text, { minLength = 0, maxLength }) => {
      // The server counts code points, not UTF-16 units.
      const { length } = Array.from(text.trim());
      if (length < minLength) {
        return t('validation.required');
      }
      return length > maxLength ? t('validation.tooLong', { length, maxLength }) : undefined;
    },
    validateInteger: (value, { minimum, maximum }) =>
      Number.isInteger(value) && value >= minimum && value <= maximum
        ? undefined
        : t('validation.outOfRange', { minimum, maximum }),
  };
}
