import { act, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/ui/index.js';
import { useValue } from '../../src/hooks/useValue.js';
import { fetched } from '../../src/services/sources.service.js';
import { fetchedOutdated } from '../../src/store/reads.js';
import { renderInApp } from './support/renderInApp.js';

jest.useFakeTimers();

test('a source made during a render is fetched once, and once more after an action', async () => {
    const load = jest
        .fn(() => new Promise(() => {}))
        .mockResolvedValueOnce('first')
        .mockResolvedValueOnce('second');
    const Answer = () => <AppText>{useValue(fetched(['answer'], load)).value}</AppText>;
    const { store } = await renderInApp(<Answer />);
    await screen.findByText('first');
    expect(load).toHaveBeenCalledTimes(1);
    await act(async () => store.dispatch(fetchedOutdated()));
    await screen.findByText('second');
    expect(load).toHaveBeenCalledTimes(2);
});
