export const median = values => [...values].sort((a, b) => a - b)[values.length >> 1];

export const tenths = value => Number(value.toFixed(1));
