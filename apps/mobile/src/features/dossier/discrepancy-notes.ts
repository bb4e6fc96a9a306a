/** By event id: where the figures shown for a famous event differ from its familiar account. */
export const DISCREPANCY_NOTES: Readonly<Partial<Record<string, string>>> = {
  'outbreak-19740403-1300':
    'The same database lists 147 for all of April 3 and 4, with two more in Alabama later on the 4th. It leaves out Canada.',
  'outbreak-20110426-2020':
    'This outbreak is usually dated April 25 to 28, for which the same database lists 349. Our count starts after a lull on the 26th.',
  'tornado-19660304-0030-ms':
    'The recorded time is doubtful: an account by WJTV in Jackson has it forming around 4 PM.',
};
