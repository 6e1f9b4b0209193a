import { Share } from 'react-native';
import { shareText } from '../../../src/device/shareText.js';

test('text goes to the share sheet as its message, which both platforms send', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await shareText('123 456 789');
    expect(share).toHaveBeenCalledWith({ message: '123 456 789' });
});
