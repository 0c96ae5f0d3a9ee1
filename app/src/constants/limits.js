/** The server refuses records past these limits. */
export const Limits = { textLength: 2000, orderLineCount: 1000 };
