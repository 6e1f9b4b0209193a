// The list with all of `some` in it, or with none of them.
export const ticked = (values, some, on) =>
    on ? [...new Set([...values, ...some])] : values.filter((value) => !some.includes(value));

// The list with the value added, or without it if it was there.
export const toggled = (values, value) => ticked(values, [value], !values.includes(value));
