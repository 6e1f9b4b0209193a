import { Linking } from 'react-native';
import { openAddress } from '../../../src/device/openAddress.js';
import { openPayment } from '../../../src/services/wallet.service.js';

const url = 'https://pay.example/order?id=1';
const open = () => openPayment({ url }, { device: { openAddress } });

test('the payment address goes to the system, and a phone that cannot open it gets a reason', async () => {
    await open();
    expect(Linking.openURL).toHaveBeenCalledWith(url);
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await expect(open()).rejects.toMatchObject({ reason: 'payment-unopened' });
});
