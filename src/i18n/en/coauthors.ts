export const coauthors = {} as const;
