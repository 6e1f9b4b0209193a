// The parts of a name such as 阿依努尔·买买提 are joined by a middle dot, which keyboards give in many forms.
const DOT_BETWEEN_WIDE_CHARACTERS = /([^ -~]) ?[·•.．。・･‧∙⋅●] ?(?=[^ -~])/g;

export const withMiddleDots = (name) => name.replace(DOT_BETWEEN_WIDE_CHARACTERS, '$1·');
