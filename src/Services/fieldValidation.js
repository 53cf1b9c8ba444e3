/** The react-hook-form `rules` of plain text and number fields. */
import {i18n} from '../Localization/i18n';
import {formatInteger} from './currency';

export const isBlank = text => text.trim() === '';

export const buildTextRules = maxLength => ({
  maxLength: {
    value: maxLength,
    message: i18n.t('validation.maxLength', {max: formatInteger(maxLength)}),
  },
});

export const buildRequiredTextRules = maxLength => ({
  ...buildTextRules(maxLength),
  validate: text => !isBlank(text) || i18n.t('validation.required'),
});

/** For a whole number from 1 to `max`. */
export const buildCountRules = max => ({
  validate: text =>
    (/^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= max) ||
    i18n.t('validation.integer', {min: 1, max: formatInteger(max)}),
});
