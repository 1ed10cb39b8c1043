import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { emailSchema } from '../schemas';

/** Splits at commas, semicolons and white space. An entry such as `Pat Doe <pat@x.com>` loses its name. */
function splitAddresses(text: string): string[] {
  const entries = text.replace(/"[^"]*"\s*</g, '<').split(/[,;\n]/);
  return entries.flatMap(entry => {
    const words = compact(entry.split(/[\s<>]+/));
    return entry.includes('<') && entry.includes('@')
      ? words.filter(word => word.includes('@'))
      : words;
  });
}

/** Parses typed or pasted text into distinct, normalized email addresses. */
export const emailListSchema = z.string().transform((text, context) => {
  const addresses = splitAddresses(text);
  const invalidAddress = addresses.find(address => !emailSchema.safeParse(address).success);
  if (addresses.length === 0) context.addIssue('Enter at least one email address');
  if (invalidAddress) context.addIssue(`"${invalidAddress}" is not a valid email address`);
  return uniq(addresses.map(address => address.toLowerCase()));
});
