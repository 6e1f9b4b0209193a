// A form's content is given as it is, or as a function of the form's state.
export const filledIn = (content, state) => (typeof content === 'function' ? content(state) : content);
