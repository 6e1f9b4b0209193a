// Renders children(value) once a read from useValue has one. With `page`, the states fill a screen.
import Page from './Page.js';
import ReadState from './ReadState.js';

// The rules deny a document that is gone just as they deny someone else's.
const GONE = ['forbidden', 'not-found'];

const Loaded = ({ read, page, children }) => {
    const missing = read.value === null || GONE.includes(read.fault?.reason);
    if (read.state === 'ready' && !missing) {
        return children(read.value);
    }
    const state = <ReadState {...read} state={missing ? 'missing' : read.state} />;
    return page ? <Page>{state}</Page> : state;
};

export default Loaded;
