export const CODE_LENGTH = 6;

/** Reads typed digits, or finds the code in pasted text such as the whole e-mail. */
export function extractSignInCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const completeCode = normalizedText.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0];
  // A code that is pasted after typed digits comes last.
  return (completeCode ?? normalizedText).replace(/\D/g, '').slice(-CODE_LENGTH);
}
