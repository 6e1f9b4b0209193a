// A word in a screen's header. It keeps its size under large text, since it shares one line with the title.
import Button from './Button.js';

const HeaderButton = (button) => <Button kind="text" maxFontSizeMultiplier={1} {...button} />;

export default HeaderButton;
