export type Language = 'pt-BR' | 'en';

export const language: Language = /^en\b/i.test(navigator.language) ? 'en' : 'pt-BR';

/**
 * Returns the messages in the browser's language. A message is a string, or a function of its
 * parameters. The compiler checks that `en` has the keys and signatures of `pt-BR`.
 */
export function defineMessages<Messages>(translations: {
  'pt-BR': Messages;
  en: NoInfer<Messages>;
}): Messages {
  return translations[language];
}
