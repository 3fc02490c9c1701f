/** The log line that `npm run dev` waits for. */
export const API_READY_MESSAGE =
  'The API is listening and the sample salon is seeded.';
