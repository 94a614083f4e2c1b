export const collabs = {} as const;
