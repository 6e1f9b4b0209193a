// A button that runs an action from useAction with the given input.
import Button from './Button.js';

const ActionButton = ({ action, input, disabled, ...rest }) => (
    <Button
        onPress={() => action.run(input)}
        busy={action.busy}
        disabled={disabled || action.disabled}
        {...rest}
    />
);

export default ActionButton;
