// The last parts of the Swedish compounds that the largest text makes wider than a small phone.
const JOINT = /([a-zåäö]{4})(ansökan|givare|konto|ledighet|länk|markera|nummer|ställe|telefon|uppgifter)/gi;

/** Adds soft hyphens, so that a word that has to break does so at a joint. */
export const withJoints = (text: string): string => text.replace(JOINT, '$1\u00ad$2');
