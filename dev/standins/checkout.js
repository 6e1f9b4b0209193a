// The payout stand-in's side of a top-up: a page with one button, and the signed callback.
import express from 'express';
import { formatYuan } from '../../functions/domain/money.js';
import { postSigned } from '../../functions/src/gateways/signing.js';
import { DEV_SECRET } from '../server/settings.js';
import { signedOnly } from './signedOnly.js';

const pageOf = ({ amountFen, status }) => `<!doctype html>
<html lang="zh">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>模拟收银台 Stand-in checkout</title>
<style>
    body { margin: 0; padding: 15vh 24px; background: #f4f5f7; color: #101828; font: 17px system-ui; text-align: center; }
    h1 { font-size: 36px; }
    button { padding: 14px 48px; border: 0; border-radius: 12px; background: #4f46e5; color: #fff; font: inherit; }
</style>
<main>
    <p>模拟收银台，不会扣款<br>Stand-in checkout: no real money moves</p>
    <h1>${formatYuan(amountFen)}</h1>
    ${status === 'paid' ? '<p role="status">已支付，请返回工道<br>Paid. Go back to Gongdao.</p>' : '<form method="post"><button>支付 Pay</button></form>'}
</main>`;

export const createCheckout = (books, { clock, functionsUrl }) => {
    const callback = { url: `${functionsUrl}/gongdao-payoutCallback`, secret: DEV_SECRET, timeoutMs: 60_000 };

    // Paying again only repeats the callback, as a provider does.
    const pay = async (key) => {
        const order = books.find(key);
        const { amountFen, reference } =
            order.status === 'paid' ? order : books.write({ ...order, status: 'paid' });
        const response = await postSigned(
            callback,
            'top-up-paid',
            { key, amountFen, reference },
            clock.now(),
        );
        if (response.status !== 200) {
            throw new Error(`The top-up's callback was answered with ${response.status}.`);
        }
    };

    const router = express.Router();
    router.post('/checkout', signedOnly(clock), (request, response) => {
        const { key } =
            books.find(request.body.key) ??
            books.write({ ...request.body, kind: 'top-up', status: 'pending' });
        response.json({ url: `http://${request.get('host')}${request.baseUrl}/pay/${key}` });
    });
    router
        .route('/pay/:key')
        .all(({ params }, response, next) =>
            books.find(params.key)?.kind === 'top-up' ? next() : response.sendStatus(404),
        )
        .get(({ params }, response) => response.send(pageOf(books.find(params.key))))
        .post(async ({ params, originalUrl }, response) => {
            await pay(params.key);
            response.redirect(303, originalUrl);
        });
    return { router, pay };
};
