// Lets a list of options be written as plain strings.

/** Turns 'VIC' into { value: 'VIC', label: 'VIC' }, and leaves a full option as it is. */
export const toOption = (option) =>
  typeof option === 'string' ? { value: option, label: option } : option;
