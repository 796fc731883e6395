// The quotes in typed text are escaped, so only the key can match.
export const draftFilters = `UPDATE drafts SET json = replace(json, ',"look":', ',"filter":')`;
