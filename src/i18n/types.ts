import type { en } from '@/i18n/en/namespaces';

type WithAnyText<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : WithAnyText<Strings[Key]>;
};

export type Translations = WithAnyText<typeof en>;

/**
 * The keys of an English namespace, all required. That includes `_one` plural keys: Hermes has no
 * Intl.PluralRules, so on a phone i18next selects `_one` for a count of 1 in Korean too.
 */
export type Translation<Namespace extends keyof Translations> = Translations[Namespace];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
    interpolationFormatTypeMap: { compact: number; won: number };
  }
}
