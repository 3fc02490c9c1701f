import { createContext, use } from 'react';

import { createFormats, type Formats } from './formats';

export const FormatsContext = createContext(createFormats('ja', true));

/** Formatters for the current locale and the device's clock format. */
export function useFormats(): Formats {
  return use(FormatsContext);
}
