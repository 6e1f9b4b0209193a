// The list with the value added, or without it if it was there.
export const toggled = (values, value) =>
    values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
